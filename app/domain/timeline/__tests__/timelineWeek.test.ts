import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { toCalendarDate } from '../../time';
import {
  computeTimelineWeek,
  getCurrentWindow,
  getWeekIndex,
  hasRecordsBeforeDay,
} from '../timelineWeek';

function getDaysOfMonth(weekIndex: number, now: string) {
  const { days } = computeTimelineWeek(buildBabyLog(), weekIndex, parseTime(now));
  return days.map(({ period }) => new Date(period.start).getDate());
}

test('lists the last seven days, today first', () => {
  expect(getDaysOfMonth(0, '12:00')).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('pages back by seven days', () => {
  expect(getDaysOfMonth(1, '12:00')).toEqual([2, 1, 31, 30, 29, 28, 27]);
});

test.each([
  ['Europe/Berlin', '2025-04-01 00:10', [1, 31, 30, 29, 28, 27, 26]],
  ['Europe/Berlin', '2024-10-29 23:50', [29, 28, 27, 26, 25, 24, 23]],
  ['America/Santiago', '2025-09-09 00:10', [9, 8, 7, 6, 5, 4, 3]],
  ['America/Santiago', '2025-04-08 23:50', [8, 7, 6, 5, 4, 3, 2]],
  ['America/Nuuk', '2025-03-31 23:30', [31, 30, 29, 28, 27, 26, 25]],
])('lists each day once across the clock change in %s before %s', (timeZone, now, expected) => {
  setTimeZone(timeZone);
  expect(getDaysOfMonth(0, now)).toEqual(expected);
});

test('ends tomorrow when a session logged further east already falls on it', () => {
  setTimeZone('Asia/Tokyo');
  const log = buildBabyLog({ sessions: [buildSleepSession('09:00', '10:00')] });
  setTimeZone('America/Los_Angeles');
  const week = computeTimelineWeek(log, 0, parseTime('2027-01-08 18:00'));
  expect(toCalendarDate(week.lastDay)).toBe('2027-01-09');
});

test.each([
  ['2027-01-03', 0],
  ['2027-01-02', 1],
  ['2026-01-09', 52],
])('finds %s in week %d', (date, expected) => {
  expect(getWeekIndex(buildBabyLog(), parseTime(date), parseTime('12:00'))).toBe(expected);
});

test.each([
  ['2027-01-02 23:59', true],
  ['2027-01-03 00:00', false],
])('reports whether a first feed at %s precedes 3 January', (time, expected) => {
  const log = buildBabyLog({ feeds: [buildFeed(time)] });
  expect(hasRecordsBeforeDay(log, parseTime('2027-01-03 12:00'))).toBe(expected);
});

test('gives the current window after a nap', () => {
  const log = buildBabyLog({ sessions: [buildSleepSession('09:00', '10:00')] });
  expect(getCurrentWindow(log, parseTime('10:30'))).toEqual({
    start: parseTime('11:15'),
    end: parseTime('12:00'),
  });
});

test('gives no current window during a night waking', () => {
  const night = buildSleepSession('2027-01-08 19:30', '03:00', { kind: 'night' });
  expect(getCurrentWindow(buildBabyLog({ sessions: [night] }), parseTime('03:02'))).toBeNull();
});
