import { parseTime } from '@/test/builders';

import { formatRecordCounts, formatTimeSince } from '../formatRecords';

test.each([
  [1204, 1, '1,204 sleeps and 1 feed'],
  [1, 0, '1 sleep'],
  [0, 3, '3 feeds'],
  [0, 0, 'Nothing logged yet'],
])('formats %i sessions and %i feeds as "%s"', (sessionCount, feedCount, expected) => {
  expect(formatRecordCounts(sessionCount, feedCount)).toBe(expected);
});

test.each([
  ['11:59:01', 'Just now'],
  ['11:59', '1 min ago'],
  ['2027-01-08 12:01', '23 h 59 m ago'],
  ['2027-01-08 12:00', null],
])('formats the time from %s to 12:00 as %s', (time, expected) => {
  expect(formatTimeSince(parseTime(time), parseTime('12:00'))).toBe(expected);
});
