import { v4 as createUuid } from 'uuid';

import type { VersionedRecord } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { createPendingEntry, isNewerThanStored, type Table } from '@/app/storage/entries';

export function createFirstVersion(now: Instant): VersionedRecord {
  return { id: createUuid(), updatedAt: now, deleted: false };
}

/** An edit by the user. It is newer than `previous` even if a faster clock stamped that. */
export function createNextVersion<T extends VersionedRecord>(
  previous: T,
  patch: Partial<T>,
  now: Instant,
): T {
  // `Partial` admits an explicit undefined, which would be stored as null.
  const changes = Object.entries(patch).filter(([, value]) => value !== undefined);
  return {
    ...previous,
    ...Object.fromEntries(changes),
    updatedAt: Math.max(now, previous.updatedAt + 1),
  };
}

/** A sync may have changed `record` since a screen read it. */
export function getCurrentVersion<T extends VersionedRecord>(table: Table<T>, record: T): T {
  return table.getEntry(record.id)?.record ?? record;
}

/** Stores, as pending and with their own `updatedAt`, the `records` that are new or newer. */
export async function putNewerRecords<T extends VersionedRecord>(
  table: Table<T>,
  records: readonly T[],
): Promise<T[]> {
  const newerRecords = records.filter((record) => isNewerThanStored(table, record));
  await table.putEntries(newerRecords.map(createPendingEntry));
  return newerRecords;
}
