import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import type { SleepSession } from '../../records';
import { findOverlaps } from '../overlaps';
import { computeTimelineWeek } from '../timelineWeek';

function findWeekOverlaps(...sessions: SleepSession[]) {
  return findOverlaps(computeTimelineWeek(buildBabyLog({ sessions }), 0, parseTime('23:00')).days);
}

test('pairs two closed sessions that share a minute', () => {
  const earlier = buildSleepSession('19:50', '20:36');
  const later = buildSleepSession('20:35', '21:10');
  expect(findWeekOverlaps(earlier, later)).toEqual([{ earlier, later }]);
});

test('ignores sessions that only touch', () => {
  expect(
    findWeekOverlaps(buildSleepSession('09:00', '10:00'), buildSleepSession('10:00', '11:00')),
  ).toEqual([]);
});

test('ignores an open session', () => {
  expect(
    findWeekOverlaps(buildSleepSession('20:00', null), buildSleepSession('21:00', '22:00')),
  ).toEqual([]);
});

test('reports an overlap that crosses midnight once', () => {
  const earlier = buildSleepSession('2027-01-08 19:30', '06:00');
  const later = buildSleepSession('2027-01-08 19:35', '06:10');
  expect(findWeekOverlaps(earlier, later)).toEqual([{ earlier, later }]);
});

test('pairs a long session with each session inside it', () => {
  const earlier = buildSleepSession('09:00', '15:00');
  const first = buildSleepSession('10:00', '11:00');
  const second = buildSleepSession('13:00', '14:00');
  expect(findWeekOverlaps(earlier, first, second)).toEqual([
    { earlier, later: first },
    { earlier, later: second },
  ]);
});
