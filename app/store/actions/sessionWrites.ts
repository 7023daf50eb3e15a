import { type BabyLog, MAX_SESSION_DURATION_MIN, type SleepSession } from '@/app/domain/records';
import { getDuplicateOpenSessions } from '@/app/domain/sessionConflicts';
import { addMinutes, getUtcOffsetMin, type Instant } from '@/app/domain/time';
import type { SessionFields } from '@/app/domain/validation/validateSession';
import { createPendingEntry } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { truncateSessionTimes } from './recordTimes';
import { createFirstVersion, createNextVersion } from './recordVersions';

/** A manual session that is not stored yet. */
export function createSession(babyId: string, fields: SessionFields, now: Instant): SleepSession {
  return {
    ...createFirstVersion(now),
    ...truncateSessionTimes(fields),
    babyId,
    kind: fields.kind,
    ease: fields.ease,
    mood: fields.mood,
    source: 'manual',
    suggestedWindowStart: null,
    suggestedWindowEnd: null,
    utcOffsetMin: getUtcOffsetMin(fields.start),
  };
}

/** The log, with every session loaded that could overlap one that begins at `start`. */
export async function loadLogFrom(
  { database, readLog }: ActionContext,
  babyId: string,
  start: Instant,
): Promise<BabyLog> {
  await database.getBaby(babyId).sessions.loadSince(addMinutes(start, -MAX_SESSION_DURATION_MIN));
  return readLog(babyId);
}

/**
 * Stores a version that the user made. An edit of the open session also tombstones the duplicates
 * that were read as part of it, which would otherwise take its place.
 */
export function saveSession(
  { database, now }: ActionContext,
  session: SleepSession,
): Promise<void> {
  const table = database.getBaby(session.babyId).sessions;
  const previous = table.getEntry(session.id);
  const hasNewEnd = previous !== undefined && previous.record.end !== session.end;
  const isEndSetLocally = hasNewEnd || previous?.isEndSetLocally;

  const openSessions = table.getOpenRecords();
  const duplicates =
    openSessions[0]?.id === session.id ? getDuplicateOpenSessions(openSessions) : [];
  const tombstones = duplicates.map((record) => createNextVersion(record, { deleted: true }, now));

  // The tombstones go first. The log already hides them, so a failure after them changes nothing.
  return table.putEntries([
    ...tombstones.map(createPendingEntry),
    { ...createPendingEntry(session), isEndSetLocally },
  ]);
}
