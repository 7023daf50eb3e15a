import { parseTime } from '@/test/builders';

import { formatDayRange, formatRelativeDate, formatTimeRange } from '../formatTime';

test.each([
  ['13:05', '13:45', '24h', '13:05 – 13:45'],
  ['13:05', '13:45', '12h', '1:05 – 1:45 pm'],
  ['11:40', '12:20', '12h', '11:40 am – 12:20 pm'],
])('formats %s to %s on a %s clock as %s', (start, end, clockFormat, expected) => {
  const range = { start: parseTime(start), end: parseTime(end) };

  expect(formatTimeRange(range, clockFormat)).toBe(expected);
});

test.each([
  ['2027-01-09 00:00', 'Today'],
  ['2027-01-08 23:59', 'Yesterday'],
  ['2027-01-07 12:00', 'Thu 7 Jan'],
  ['2026-12-31 12:00', 'Thu 31 Dec 2026'],
])('on 9 January 2027, %s reads as %s', (time, expected) => {
  expect(formatRelativeDate(parseTime(time), parseTime('12:00'))).toBe(expected);
});

test.each([
  ['2027-01-03', '2027-01-09', '3 – 9 Jan'],
  ['2026-12-27', '2027-01-02', '27 Dec – 2 Jan'],
])('formats the days from %s to %s as %s', (firstDay, lastDay, expected) => {
  expect(formatDayRange(parseTime(firstDay), parseTime(lastDay))).toBe(expected);
});
