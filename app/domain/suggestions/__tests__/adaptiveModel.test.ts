import { buildBaby, buildSleepSession, parseTime } from '@/test/builders';
import { buildNapsWithGaps, buildRegularDays } from '@/test/schedules';

import { computeRecommendation, estimateWakeWindow } from '../recommendation';

const REGULAR_GAPS = [
  ['07:00', 120],
  ['10:00', 150],
  ['14:00', 180],
];

function estimateAdaptive(sessions, wake, birthDate = '2026-09-09') {
  const baby = buildBaby({ birthDate, recommendationModel: 'adaptive' });
  return computeRecommendation({ baby, sessions }, parseTime(wake));
}

describe.each([
  [4, '2026-09-09'],
  [6, '2026-07-01'],
  [11, '2026-02-01'],
])('after a regular week at %i months', (_ageMonths, birthDate) => {
  test.each(REGULAR_GAPS)('holds the gap from %s, %i min, in a 30 min range', (wake, gapMin) => {
    const { range } = estimateAdaptive(buildRegularDays(7), wake, birthDate);
    expect(range.highMin - range.lowMin).toBe(30);
    expect(range.lowMin).toBeLessThanOrEqual(gapMin);
    expect(range.highMin).toBeGreaterThanOrEqual(gapMin);
  });
});

test.each([4, 6, 7])(
  'widens no range when any one nap of %i regular days is unlogged',
  (dayCount) => {
    const sessions = buildRegularDays(dayCount);
    const halfWidths = sessions
      .filter(({ kind }) => kind === 'nap')
      .map((unlogged) => sessions.filter((session) => session !== unlogged))
      .flatMap((logged) =>
        REGULAR_GAPS.map(([wake]) => estimateAdaptive(logged, wake).halfWidthMin),
      );
    expect(new Set(halfWidths)).toEqual(new Set([15]));
  },
);

test('gives the standard result from four samples', () => {
  const log = { baby: buildBaby(), sessions: buildNapsWithGaps([90, 90, 90, 90], '16:00') };
  expect(estimateWakeWindow(log, parseTime('16:00'), 'adaptive')).toMatchObject({
    model: 'standard',
    range: { lowMin: 84, highMin: 104 },
  });
});

test('leaves out gaps under 20 min', () => {
  const sessions = buildNapsWithGaps([90, 5, 90, 19, 90, 10, 90, 90], '16:00');
  expect(estimateAdaptive(sessions, '16:00')).toMatchObject({
    model: 'adaptive',
    sampleCount: 5,
    range: { lowMin: 77, highMin: 107 },
  });
});

test('follows a baby outside the bounds for their age', () => {
  const sessions = buildNapsWithGaps(Array(20).fill(100), '16:00');
  const { range } = estimateAdaptive(sessions, '16:00', '2026-12-01');
  expect(range).toEqual({ lowMin: 83, highMin: 113 });
});

test('narrows to the gaps that ended in an easy onset', () => {
  const buildMornings = (lateEase) =>
    ['02', '03', '04', '05', '06', '07', '08'].flatMap((day, index) => {
      const [start, ease] = index < 2 ? ['10:00', lateEase] : ['09:00', 'easy'];
      return [
        buildSleepSession(`2027-01-${day} 01:00`, `2027-01-${day} 07:00`, { kind: 'night' }),
        buildSleepSession(`2027-01-${day} ${start}`, `2027-01-${day} 11:00`, { ease }),
      ];
    });
  expect(estimateAdaptive(buildMornings('easy'), '07:00').halfWidthMin).toBe(45);
  expect(estimateAdaptive(buildMornings('hard'), '07:00').halfWidthMin).toBe(15);
});

test('draws on the whole day for a wake at an unusual time', () => {
  expect(estimateAdaptive(buildRegularDays(7), '22:00').halfWidthMin).toBe(45);
});
