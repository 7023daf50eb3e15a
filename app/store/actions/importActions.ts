import type { VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { type FeedFields, validateFeed } from '@/app/domain/validation/validateFeed';
import { type SessionFields, validateSession } from '@/app/domain/validation/validateSession';
import { createPendingEntry, type Entry, type Table } from '@/app/storage/entries';

import type { ActionContext } from '../ActionContext';
import { createFeed, findIdenticalFeed } from './feedActions';
import { createNextVersion } from './recordVersions';
import { createSession } from './sessionWrites';

const PROGRESS_STEP_RECORD_COUNT = 1000;

type WithOffset<Fields> = Fields & { utcOffsetMin: number | null };

/** Both lists ascend by time, and no two of `sessions` overlap. */
interface ImportedRecords {
  sessions: readonly WithOffset<SessionFields>[];
  feeds: readonly WithOffset<FeedFields>[];
}

/** The records that an import added. */
export interface ImportReceipt {
  babyId: string;
  sessionIds: string[];
  feedIds: string[];
}

/**
 * Adds the valid `records` that the log does not hold yet, so a repeat adds nothing twice.
 * `onProgress` receives the stored fraction, from 0 to 1.
 */
export async function importRecords(
  { database, now, readLog }: ActionContext,
  babyId: string,
  records: ImportedRecords,
  onProgress?: (fraction: number) => void,
): Promise<ImportReceipt> {
  const baby = database.getBaby(babyId);
  const log = readLog(babyId);
  const sessions = records.sessions
    .map((fields) => ({ ...createSession(babyId, fields, now), utcOffsetMin: fields.utcOffsetMin }))
    .filter((session) => !validateSession(session, { log, now }))
    .map(createPendingEntry);
  const feeds = records.feeds
    .map((fields) => ({ ...createFeed(babyId, fields, now), utcOffsetMin: fields.utcOffsetMin }))
    .filter((feed) => !validateFeed(feed, { now }) && !findIdenticalFeed(log.feeds, feed))
    .map(createPendingEntry);

  let storedCount = 0;
  async function putInSteps<T extends VersionedRecord>(
    table: Table<T>,
    entries: Entry<T>[],
  ): Promise<void> {
    for (let index = 0; index < entries.length; index += PROGRESS_STEP_RECORD_COUNT) {
      const step = entries.slice(index, index + PROGRESS_STEP_RECORD_COUNT);
      await table.putEntries(step);
      storedCount += step.length;
      onProgress?.(storedCount / (sessions.length + feeds.length));
    }
  }

  try {
    await putInSteps(baby.sessions, sessions);
    await putInSteps(baby.feeds, feeds);
  } catch (error) {
    // Sync has not seen these records, so they need no tombstones.
    await baby.sessions.removeEntries(sessions);
    await baby.feeds.removeEntries(feeds);
    throw error;
  }
  return {
    babyId,
    sessionIds: sessions.map(({ record }) => record.id),
    feedIds: feeds.map(({ record }) => record.id),
  };
}

function deleteRecords(
  table: Table<VersionedRecord>,
  ids: readonly string[],
  now: Instant,
): Promise<void> {
  const tombstones = ids
    .flatMap((id) => table.getEntry(id)?.record ?? [])
    .filter((record) => !record.deleted)
    .map((record) => createNextVersion(record, { deleted: true }, now));
  return table.putEntries(tombstones.map(createPendingEntry));
}

/** Writes tombstones, because a partner may already have the records. */
export async function undoImport(
  { database, now }: ActionContext,
  receipt: ImportReceipt,
): Promise<void> {
  const baby = database.getBaby(receipt.babyId);
  await deleteRecords(baby.sessions, receipt.sessionIds, now);
  await deleteRecords(baby.feeds, receipt.feedIds, now);
}
