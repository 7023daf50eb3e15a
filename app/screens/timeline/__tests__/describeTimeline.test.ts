import type { BabyLog } from '@/app/domain/records';
import { computeTimelineDay } from '@/app/domain/timeline/timelineDay';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { describeDayAloud, describeDayLength, describeDayTotals } from '../describeTimeline';

const NAP = buildSleepSession('09:00', '10:30');
const FEED = buildFeed('11:00');

function computeDay(records: Partial<BabyLog>, time = '12:00') {
  return computeTimelineDay(buildBabyLog(records), parseTime(time), parseTime(time));
}

test.each([
  ['Nothing logged', {}],
  ['1 feed', { feeds: [FEED] }],
  ['1 h 30 m · 1 nap', { sessions: [NAP], feeds: [FEED] }],
  ['6 h 0 m', { sessions: [buildSleepSession('00:00', '06:00', { kind: 'night' })] }],
])('sums up a day as "%s"', (expected, records) => {
  expect(describeDayTotals(computeDay(records))).toBe(expected);
});

test('speaks the full date and every figure of a past day', () => {
  const day = computeDay({ sessions: [NAP], feeds: [FEED] });
  expect(describeDayAloud(day, parseTime('2027-01-11 12:00'))).toBe(
    'Saturday 9 January: 1 h 30 m of sleep, 1 nap, 1 feed',
  );
});

test.each([
  ['2024-10-27 12:00', '25-hour day'],
  ['2025-03-30 12:00', '23-hour day'],
  ['2025-03-31 12:00', null],
])('describes the length of %s in Berlin as %s', (time, expected) => {
  setTimeZone('Europe/Berlin');
  expect(describeDayLength(computeDay({}, time))).toBe(expected);
});
