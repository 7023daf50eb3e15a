import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import type { BabyLog, SleepSession } from '../../records';
import { getDayEntries } from '../dayEntries';
import { computeTimelineDay } from '../timelineDay';

const NEXT_DAY = '2027-01-10 12:00';

function getEntries(records: Partial<BabyLog>, time = NEXT_DAY) {
  const log = buildBabyLog(records);
  const now = parseTime(time);
  return getDayEntries(log, computeTimelineDay(log, parseTime('12:00'), now), now);
}

function getWakeEntries(sessions: SleepSession[], time?: string) {
  return getEntries({ sessions }, time).filter(({ type }) => type === 'wake');
}

test('orders sessions, wake windows and feeds by time', () => {
  const entries = getEntries({
    sessions: [buildSleepSession('2027-01-08 19:30', '06:10'), buildSleepSession('08:00', '09:00')],
    feeds: [buildFeed('01:00'), buildFeed('06:30')],
  });
  expect(entries.map(({ type }) => type)).toEqual(['session', 'feed', 'wake', 'feed', 'session']);
});

test('measures a wake window from the later end of two overlapping sessions', () => {
  const sessions = [
    buildSleepSession('09:00', '10:30'),
    buildSleepSession('09:10', '10:00'),
    buildSleepSession('12:00', '13:00'),
  ];
  expect(getWakeEntries(sessions)).toMatchObject([{ durationMin: 90 }]);
});

test('does not read a gap of over 8 hours as time awake', () => {
  const sessions = [buildSleepSession('06:00', '07:00'), buildSleepSession('19:00', '20:00')];
  expect(getWakeEntries(sessions)).toEqual([]);
});

test('ends today with the wake window that is still going on', () => {
  expect(getWakeEntries([buildSleepSession('09:00', '10:00')], '10:40')).toMatchObject([
    { durationMin: 40, isOngoing: true },
  ]);
});

test('closes the wake window at the start of an open session', () => {
  const sessions = [buildSleepSession('09:00', '10:00'), buildSleepSession('11:30', null)];
  expect(getWakeEntries(sessions, '12:00')).toMatchObject([{ durationMin: 90, isOngoing: false }]);
});

test('measures a wake window across a change of time zone in elapsed time', () => {
  setTimeZone('Europe/Berlin');
  const berlinNap = buildSleepSession('09:00', '10:00');
  setTimeZone('Europe/London');
  expect(getWakeEntries([berlinNap, buildSleepSession('12:00', '13:00')])).toMatchObject([
    { durationMin: 180 },
  ]);
});
