import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildNapsWithGaps } from '@/test/schedules';

import { computeRecommendation } from '../recommendation';

const BIRTH_DATES = { 1: '2026-12-01', 4: '2026-09-09', 30: '2024-07-01' };

function recommendFromGaps(gapsMin, ageMonths = 4) {
  const baby = buildBaby({ birthDate: BIRTH_DATES[ageMonths] });
  const sessions = buildNapsWithGaps(gapsMin, '10:00');
  return computeRecommendation({ baby, sessions }, parseTime('10:00'));
}

test.each([
  [4, 0, 90, 75, 120],
  [4, 2, 90, 73, 118],
  [4, 9, 90, 83, 103],
  [1, 20, 100, 58, 78],
  [30, 9, 90, 210, 230],
])('at %i months, turns %i gaps of %i min into %i–%i min', (age, count, gap, lowMin, highMin) => {
  expect(recommendFromGaps(Array(count).fill(gap), age).range).toEqual({ lowMin, highMin });
});

test('measures the window from the last wake', () => {
  expect(recommendFromGaps(Array(9).fill(90))).toMatchObject({
    computedAt: parseTime('10:00'),
    windowStart: parseTime('11:23'),
    windowEnd: parseTime('11:43'),
    centerMin: 93,
    halfWidthMin: 10,
    sampleCount: 9,
    isClamped: false,
  });
});

test('opens the window on a whole minute', () => {
  const { windowStart } = computeRecommendation(buildBabyLog(), parseTime('10:00:40'));
  expect(windowStart).toBe(parseTime('11:15:00'));
});

test('widens the range when gaps vary', () => {
  expect(recommendFromGaps([70, 110, 110, 70]).range).toEqual({ lowMin: 64, highMin: 124 });
});

test('cuts a range that is wider than the bounds', () => {
  expect(recommendFromGaps([20, 200, 20, 200], 1)).toMatchObject({
    range: { lowMin: 32, highMin: 78 },
    isClamped: true,
  });
});

test('halves the weight of a sample every three days', () => {
  const sessions = [
    buildSleepSession('2027-01-06 06:00', '2027-01-06 06:30'),
    buildSleepSession('2027-01-06 09:30', '2027-01-06 10:00'),
    ...buildNapsWithGaps([75], '10:00'),
  ];
  // The weighted mean is (180 + 2 × 75) / 3 = 110, which blends with 97.5 to 101.1.
  const { range } = computeRecommendation(buildBabyLog({ sessions }), parseTime('10:00'));
  expect(range).toEqual({ lowMin: 79, highMin: 124 });
});

test('gives less weight to a gap that ended in a hard onset', () => {
  const sessions = buildNapsWithGaps([75, 180], '10:00');
  sessions[2].ease = 'hard';
  const { centerMin } = computeRecommendation(buildBabyLog({ sessions }), parseTime('10:00'));
  expect([recommendFromGaps([75, 180]).centerMin, centerMin]).toEqual([107, 102]);
});

describe('the cache', () => {
  const wake = parseTime('10:00');
  const log = buildBabyLog({ sessions: buildNapsWithGaps([90], '10:00') });

  test('survives a change to the feeds', () => {
    expect(computeRecommendation({ ...log, feeds: [] }, wake)).toBe(
      computeRecommendation(log, wake),
    );
  });

  test('is replaced when the sessions change', () => {
    computeRecommendation(log, wake);
    expect(computeRecommendation({ ...log, sessions: [] }, wake).sampleCount).toBe(0);
  });

  test('is replaced when the baby changes', () => {
    computeRecommendation(log, wake);
    const baby = buildBaby({ birthDate: BIRTH_DATES[1] });
    expect(computeRecommendation({ ...log, baby }, wake).baseline.lowMin).toBe(45);
  });
});
