import { buildBaby, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';

import { computeRecentAccuracy } from '../accuracy';

function getAccuracy(dayCount) {
  const log = { baby: buildBaby(), sessions: buildRegularDays(dayCount) };
  return computeRecentAccuracy(log, parseTime('08:00'));
}

test('gives the share of the last 14 days of naps inside each model’s range', () => {
  // At 3–4 months the standard range ends by 156 min, before each day's 180 min gap does.
  expect(getAccuracy(28)).toMatchObject({
    napCount: 42,
    byModel: { standard: { coverage: 2 / 3 }, adaptive: { coverage: 1, meanWidthMin: 30 } },
  });
});

test('gives no coverage from fewer than ten naps', () => {
  expect(getAccuracy(3)).toEqual({ napCount: 8, byModel: null });
});
