import { validate as isUuid } from 'uuid';

import type { Baby, Feed, SleepSession, VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { isIntegerInRange, isSupportedInstant } from '@/app/domain/validation/common';
import { validateBabyProfile } from '@/app/domain/validation/validateBabyProfile';
import { validateFeed } from '@/app/domain/validation/validateFeed';
import { validateSessionTimes } from '@/app/domain/validation/validateSession';

import type { Backup } from './backup';

// Each record is validated as an unchanged edit of itself, which leaves out the rules that read the
// clock. They apply to what a user enters, not to what is restored.

const UTC_OFFSET_MIN_RANGE = { min: -24 * 60, max: 24 * 60 };

function hasValidVersion({ id, updatedAt }: VersionedRecord): boolean {
  return isUuid(id) && isSupportedInstant(updatedAt);
}

function hasValidOffset({ utcOffsetMin }: SleepSession | Feed): boolean {
  return isIntegerInRange(utcOffsetMin ?? 0, UTC_OFFSET_MIN_RANGE);
}

function isValidBaby(baby: Baby): boolean {
  return (
    hasValidVersion(baby) &&
    !baby.deleted &&
    isSupportedInstant(baby.createdAt) &&
    !validateBabyProfile(baby, { now: baby.updatedAt, previous: baby })
  );
}

function isValidWindowEdge(instant: Instant | null): boolean {
  return instant === null || isSupportedInstant(instant);
}

export function isValidSession(session: SleepSession): boolean {
  return (
    hasValidVersion(session) &&
    hasValidOffset(session) &&
    isValidWindowEdge(session.suggestedWindowStart) &&
    isValidWindowEdge(session.suggestedWindowEnd) &&
    !validateSessionTimes(session, { now: session.updatedAt, previous: session })
  );
}

export function isValidFeed(feed: Feed): boolean {
  return (
    hasValidVersion(feed) &&
    hasValidOffset(feed) &&
    !validateFeed(feed, { now: feed.updatedAt, previous: feed })
  );
}

/** An id is unique for one baby only: records keep theirs when a baby gets a new id. */
function hasUniqueIds(records: readonly { id: string; babyId?: string }[]): boolean {
  return new Set(records.map(({ babyId, id }) => `${babyId}/${id}`)).size === records.length;
}

/** Whether every record keeps the app's limits and belongs to one of the backup's babies. */
export function isValidBackup({ createdAt, babies, sessions, feeds }: Backup): boolean {
  const babyIds = new Set(babies.map(({ id }) => id));
  return (
    isSupportedInstant(createdAt) &&
    [babies, sessions, feeds].every(hasUniqueIds) &&
    babies.every(isValidBaby) &&
    sessions.every(isValidSession) &&
    feeds.every(isValidFeed) &&
    [...sessions, ...feeds].every(({ babyId }) => babyIds.has(babyId))
  );
}
