import { buildFeed, parseTime } from '@/test/builders';

import { getDefaultFeedType, getPreviousFeeds } from '../feedDefaults';

test.each([
  ['breastLeft', 'breastRight'],
  ['breastRight', 'breastLeft'],
  ['breastBoth', 'breastBoth'],
  ['bottle', 'bottle'],
  ['other', 'other'],
] as const)('follows %s with %s', (type, expected) => {
  expect(getDefaultFeedType(buildFeed('09:00', { type }))).toBe(expected);
});

test('remembers the last side across a bottle', () => {
  const lastSideFeed = buildFeed('06:00', { type: 'breastRight' });
  const lastFeed = buildFeed('09:00');
  expect(getPreviousFeeds([lastSideFeed, lastFeed], parseTime('12:00'))).toEqual({
    lastFeed,
    lastSideFeed,
  });
});

test('forgets a side after a day of other feeds', () => {
  const feeds = [buildFeed('2027-01-08 08:00', { type: 'breastRight' }), buildFeed('09:00')];
  expect(getPreviousFeeds(feeds, parseTime('12:00'))?.lastSideFeed).toBeNull();
});
