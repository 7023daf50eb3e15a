import { buildFeed, parseTime } from '@/test/builders';

import { validateFeed } from '../validateFeed';

const now = parseTime('12:00');

test.each([{}, { amountMl: 1, durationMin: 1 }, { amountMl: 1000, durationMin: 240 }])(
  'accepts a feed at the current time with %j',
  (fields) => {
    expect(validateFeed(buildFeed('12:00', fields), { now })).toBeNull();
  },
);

test.each([
  ['amountMl', 0],
  ['amountMl', 1001],
  ['amountMl', NaN],
  ['durationMin', 0],
  ['durationMin', 241],
  ['durationMin', 1.5],
])('rejects %s of %d', (field, value) => {
  const feed = buildFeed('11:00', { [field]: value });
  expect(validateFeed(feed, { now })).toEqual({ [field]: 'outOfRange' });
});

test('rejects a time in the future', () => {
  expect(validateFeed(buildFeed('12:00:01'), { now })).toEqual({ time: 'inFuture' });
});

test('accepts an edit that leaves a future time unchanged', () => {
  const previous = buildFeed('12:05');
  expect(validateFeed({ ...previous, amountMl: 90 }, { now, previous })).toBeNull();
});
