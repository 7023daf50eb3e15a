import { parseTime } from '@/test/builders';

import { clipIntervals, getCoveredMin, hasOverlap } from '../intervals';

const buildInterval = (start, end) => ({ start: parseTime(start), end: parseTime(end) });

test('intervals that only touch do not overlap', () => {
  expect(hasOverlap(buildInterval('09:00', '10:00'), buildInterval('10:00', '11:00'))).toBe(false);
});

test('counts overlapping time once', () => {
  expect(getCoveredMin([buildInterval('19:50', '20:36'), buildInterval('20:35', '21:10')])).toBe(
    80,
  );
});

test('counts nothing for an interval inside another', () => {
  expect(getCoveredMin([buildInterval('09:00', '11:00'), buildInterval('09:30', '10:00')])).toBe(
    120,
  );
});

test('clips an interval that crosses the bounds', () => {
  const clipped = clipIntervals([buildInterval('08:00', '10:00')], buildInterval('09:00', '12:00'));

  expect(clipped).toEqual([buildInterval('09:00', '10:00')]);
});
