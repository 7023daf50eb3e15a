import { buildSleepSession } from '@/test/builders';

import {
  describeBabyProfileErrors,
  describeFeedErrors,
  describeSessionErrors,
} from '../validationMessages';

test('gives a message only for the fields that have an error', () => {
  expect(describeBabyProfileErrors({ gestationalWeeks: 'outOfRange' })).toEqual({
    gestationalWeeks: 'Choose between 22 and 36 weeks.',
  });
});

test.each([
  ['11:00', 'This overlaps the nap at 10:00 – 11:00.'],
  [null, 'This overlaps the nap that started at 10:00.'],
])('names the times of an overlapped session that ends at %s', (end, expected) => {
  const overlap = buildSleepSession('10:00', end);
  expect(describeSessionErrors({ overlap }, '24h')).toEqual({ overlap: expected });
});

test('states the amount limit in the chosen unit', () => {
  expect(describeFeedErrors({ amountMl: 'outOfRange' }, 'oz')).toEqual({
    amountMl: 'Enter an amount above 0, up to 33.8 oz.',
  });
});
