import { getFeedsIn } from '@/app/domain/logQueries';
import type { Feed } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import { getUtcOffsetMin, type Instant, truncateToSecond } from '@/app/domain/time';
import {
  type FeedErrors,
  type FeedFields,
  validateFeed,
} from '@/app/domain/validation/validateFeed';
import { createPendingEntry } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { getMovedUtcOffsetMin } from './recordTimes';
import { createFirstVersion, createNextVersion, getCurrentVersion } from './recordVersions';

type FeedResult = Result<Feed, FeedErrors>;

/** A feed that is not stored yet. */
export function createFeed(babyId: string, fields: FeedFields, now: Instant): Feed {
  return {
    ...createFirstVersion(now),
    babyId,
    time: truncateToSecond(fields.time),
    type: fields.type,
    amountMl: fields.amountMl,
    durationMin: fields.durationMin,
    utcOffsetMin: getUtcOffsetMin(fields.time),
  };
}

export function findIdenticalFeed(feeds: readonly Feed[], feed: Feed): Feed | undefined {
  return getFeedsIn(feeds, { start: feed.time, end: feed.time + 1 }).find(
    ({ type, amountMl, durationMin }) =>
      type === feed.type && amountMl === feed.amountMl && durationMin === feed.durationMin,
  );
}

function getCurrentFeed({ database }: ActionContext, feed: Feed): Feed {
  return getCurrentVersion(database.getBaby(feed.babyId).feeds, feed);
}

function saveFeed({ database }: ActionContext, feed: Feed): Promise<void> {
  return database.getBaby(feed.babyId).feeds.putEntries([createPendingEntry(feed)]);
}

/** Repeated taps on Save add one feed: a repeat resolves to the feed that is already stored. */
export async function addFeed(
  context: ActionContext,
  babyId: string,
  fields: FeedFields,
): Promise<FeedResult> {
  const feed = createFeed(babyId, fields, context.now);
  const error = validateFeed(feed, { now: context.now });
  if (error) return { ok: false, error };

  const existing = findIdenticalFeed(context.readLog(babyId).feeds, feed);
  if (!existing) await saveFeed(context, feed);
  return { ok: true, value: existing ?? feed };
}

/** Applies `patch` to the latest version. The edit brings back a feed that a partner deleted. */
export async function updateFeed(
  context: ActionContext,
  feed: Feed,
  patch: Partial<FeedFields>,
): Promise<FeedResult> {
  const { now } = context;
  const previous = getCurrentFeed(context, feed);
  const time = truncateToSecond(patch.time ?? previous.time);
  const utcOffsetMin = getMovedUtcOffsetMin(previous.utcOffsetMin, previous.time, time);
  const edited = createNextVersion(previous, { ...patch, time, utcOffsetMin, deleted: false }, now);
  const error = validateFeed(edited, { now, previous });
  if (error) return { ok: false, error };

  await saveFeed(context, edited);
  return { ok: true, value: edited };
}

function setFeedDeleted(context: ActionContext, feed: Feed, deleted: boolean): Promise<void> {
  const previous = getCurrentFeed(context, feed);
  return saveFeed(context, createNextVersion(previous, { deleted }, context.now));
}

export function deleteFeed(context: ActionContext, feed: Feed): Promise<void> {
  return setFeedDeleted(context, feed, true);
}

/** Undoes `deleteFeed`. */
export function restoreFeed(context: ActionContext, feed: Feed): Promise<void> {
  return setFeedDeleted(context, feed, false);
}
