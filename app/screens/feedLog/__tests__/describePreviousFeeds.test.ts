import { buildFeed, parseTime } from '@/test/builders';

import { describePreviousFeeds } from '../describePreviousFeeds';

const OPTIONS = { now: parseTime('12:00'), clockFormat: '24h', unit: 'ml' } as const;
const SIDE_FEED = buildFeed('06:30', { type: 'breastLeft', durationMin: 15 });

test('names the side once when the last feed used it', () => {
  expect(describePreviousFeeds({ lastFeed: SIDE_FEED, lastSideFeed: SIDE_FEED }, OPTIONS)).toEqual({
    summary: 'Left side, 15 min',
    time: '06:30 · 5 h 30 m ago',
    lastSide: null,
  });
});

test('adds the last side after a bottle', () => {
  const feeds = { lastFeed: buildFeed('09:00'), lastSideFeed: SIDE_FEED };
  expect(describePreviousFeeds(feeds, OPTIONS).lastSide).toBe('Last side: left, at 06:30');
});

test('dates a feed from over a day ago', () => {
  const feeds = { lastFeed: buildFeed('2027-01-07 09:00'), lastSideFeed: null };
  expect(describePreviousFeeds(feeds, OPTIONS).time).toBe('09:00 · Thu 7 Jan');
});
