import { buildFeed, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { createFeedDraft, getFeedFields, setTime } from '../feedDraft';

test.each([
  ['4.5', 'oz', 133],
  ['4,5', 'oz', 133],
  [' 120 ', 'ml', 120],
  ['', 'ml', null],
  ['4,5,1', 'oz', NaN],
  ['-3', 'ml', NaN],
] as const)('reads "%s" %s as %s ml', (text, unit, expected) => {
  const draft = { ...createFeedDraft(buildFeed('09:00')), amount: { text } };
  expect(getFeedFields(draft, unit).amountMl).toBe(expected);
});

test('does not round a saved amount that is only shown in ounces', () => {
  const draft = createFeedDraft(buildFeed('09:00', { amountMl: 100 }));
  expect(getFeedFields(draft, 'oz').amountMl).toBe(100);
});

test.each([
  ['23:50', '2027-01-08 23:50'],
  ['00:05', '00:05'],
  ['00:30', '00:30'],
])('dates a time of %s that is picked at 00:10', (picked, expected) => {
  const draft = createFeedDraft(buildFeed('00:10'));
  const { time } = setTime(draft, { part: 'time', value: parseTime(picked) }, parseTime('00:10'));
  expect(time).toBe(parseTime(expected));
});

test('reads a picked time on the clock where the feed was logged', () => {
  setTimeZone('Europe/London');
  const feed = buildFeed('09:00');
  setTimeZone('America/New_York');
  const picked = { part: 'time', value: parseTime('09:20') } as const;
  expect(setTime(createFeedDraft(feed), picked, parseTime('12:00')).time).toBe(
    parseTime('2027-01-09T09:20Z'),
  );
});
