import { getFeedsIn } from '../logQueries';
import type { Feed, FeedType } from '../records';
import { getLastFeed } from '../suggestions/history';
import { DAY_MS, type Instant } from '../time';

const LOOKBACK_MS = 90 * DAY_MS;

const OTHER_SIDES: Partial<Record<FeedType, FeedType>> = {
  breastLeft: 'breastRight',
  breastRight: 'breastLeft',
};

export interface PreviousFeeds {
  lastFeed: Feed;
  /** The last feed on one side, in the 24 hours up to and including `lastFeed`. */
  lastSideFeed: Feed | null;
}

/** Null when the 90 days before `time` hold no feed. */
export function getPreviousFeeds(feeds: readonly Feed[], time: Instant): PreviousFeeds | null {
  const lastFeed = getLastFeed(feeds, time - LOOKBACK_MS, time);
  if (!lastFeed) return null;
  const sideFeeds = getFeedsIn(feeds, {
    start: lastFeed.time - DAY_MS,
    end: lastFeed.time + 1,
  }).filter(({ type }) => type in OTHER_SIDES);
  return { lastFeed, lastSideFeed: sideFeeds.at(-1) ?? null };
}

/** The type of `lastFeed`, or the other side after left or right. */
export function getDefaultFeedType(lastFeed: Feed | undefined): FeedType {
  return lastFeed ? (OTHER_SIDES[lastFeed.type] ?? lastFeed.type) : 'breastLeft';
}
