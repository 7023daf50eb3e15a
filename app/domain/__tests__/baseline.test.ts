import { getBaseline, getTypicalDailySleep } from '../baseline';

test.each([
  [0, 1, 45, 60],
  [2, 2, 60, 90],
  [3, 4, 75, 120],
  [5, 7, 120, 180],
  [8, 10, 150, 210],
  [11, 14, 180, 240],
  [15, 24, 240, 330],
  [25, 48, 300, 360],
])('gives %i–%i months a baseline of %i–%i min', (firstMonth, lastMonth, lowMin, highMin) => {
  expect(getBaseline(firstMonth)).toEqual({ lowMin, highMin });
  expect(getBaseline(lastMonth)).toEqual({ lowMin, highMin });
});

test.each([
  [0, 3, 840, 1020],
  [4, 11, 720, 900],
  [12, 35, 660, 840],
  [36, 48, 600, 780],
])('gives %i–%i months a daily sleep of %i–%i min', (firstMonth, lastMonth, lowMin, highMin) => {
  expect(getTypicalDailySleep(firstMonth)).toEqual({ lowMin, highMin });
  expect(getTypicalDailySleep(lastMonth)).toEqual({ lowMin, highMin });
});
