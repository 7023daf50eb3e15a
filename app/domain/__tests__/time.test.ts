import { parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import {
  addCalendarDays,
  getMinutesBetween,
  getUtcOffsetMin,
  parseCalendarDate,
  setMinuteOfDay,
  toCalendarDate,
} from '../time';

test.each([
  ['2025-03-30', 23],
  ['2024-10-27', 25],
])('the day %s lasts %i hours in Berlin', (date, hourCount) => {
  setTimeZone('Europe/Berlin');
  const dayStart = parseCalendarDate(date);

  expect(getMinutesBetween(dayStart, addCalendarDays(dayStart, 1))).toBe(hourCount * 60);
});

test('setMinuteOfDay follows the wall clock on the day of a clock change', () => {
  setTimeZone('Europe/Berlin');

  const instant = setMinuteOfDay(parseTime('2025-03-30 00:30'), 6 * 60);

  expect(new Date(instant).toISOString()).toBe('2025-03-30T04:00:00.000Z');
});

test('toCalendarDate gives the local date late in the evening', () => {
  setTimeZone('America/New_York');

  expect(toCalendarDate(parseTime('2027-01-09 21:50'))).toBe('2027-01-09');
});

test.each([
  ['UTC', 0],
  ['Asia/Kolkata', 330],
  ['America/New_York', -300],
])('the offset of %s in January is %i minutes east of UTC', (timeZone, expectedOffsetMin) => {
  setTimeZone(timeZone);

  expect(getUtcOffsetMin(parseTime('12:00'))).toBe(expectedOffsetMin);
});
