import { buildSleepSession, parseTime } from '@/test/builders';

import {
  formatAmount,
  formatCount,
  formatDuration,
  formatSessionDuration,
  formatTimer,
} from '../formatQuantity';

test.each([
  [4 / 60, '4 s'],
  [0.999, '1 min'],
  [52, '52 min'],
  [100, '1 h 40 m'],
  [119.6, '2 h 0 m'],
  [-3, '0 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [1, '1 nap'],
  [1204, '1,204 naps'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'nap')).toBe(expected);
});

test('shows 133 ml as 4.5 oz', () => {
  expect(formatAmount(133, 'oz')).toBe('4.5 oz');
});

test.each([
  [7_000, '0:07'],
  [3_130_000, '52:10'],
  [5_528_000, '1:32:08'],
  [-180_000, '0:00'],
])('shows %i ms on the timer as %s', (elapsedMs, expected) => {
  expect(formatTimer(elapsedMs)).toBe(expected);
});

test.each([
  ['13:44:40', '45 min'],
  [null, '44 min'],
])('at 13:44:40, a session from 13:00 with the end %s lasts %s', (end, expected) => {
  expect(formatSessionDuration(buildSleepSession('13:00', end), parseTime('13:44:40'))).toBe(
    expected,
  );
});
