import type { VersionedRecord } from '@/app/domain/records';

/**
 * - `pending`: in the outbox.
 * - `synced`: the server has this version.
 * - `rejected`: the server refused this version. It stays on the phone.
 * - `unconfirmed`: synced once, but not yet seen in the full pull that an expired cursor started.
 */
export const SYNC_STATUSES = ['pending', 'synced', 'rejected', 'unconfirmed'] as const;

export type SyncStatus = (typeof SYNC_STATUSES)[number];

/** A record and what only this phone knows about it. Both are stored in one write. */
export interface Entry<T extends VersionedRecord> {
  record: T;
  syncStatus: SyncStatus;
  /** Sessions only: the user of this phone set or cleared the current `end`. */
  isEndSetLocally?: boolean;
}

export function createPendingEntry<T extends VersionedRecord>(record: T): Entry<T> {
  return { record, syncStatus: 'pending' };
}

/** One baby's records of one type, including tombstones. */
export interface Table<T extends VersionedRecord> {
  getEntry(id: string): Entry<T> | undefined;
  getEntries(): Entry<T>[];
  getEntriesByStatus(syncStatus: SyncStatus): Entry<T>[];
  countEntries(syncStatus: SyncStatus): number;
  /** Adds `entries`, or replaces those with the same ids. */
  putEntries(entries: readonly Entry<T>[]): Promise<void>;
}

/** Includes tombstones. */
export function getAllRecords<T extends VersionedRecord>(table: Table<T>): T[] {
  return table.getEntries().map(({ record }) => record);
}

/** Whether `table` lacks `record` or holds an older version of it. */
export function isNewerThanStored<T extends VersionedRecord>(table: Table<T>, record: T): boolean {
  return record.updatedAt > (table.getEntry(record.id)?.record.updatedAt ?? -Infinity);
}
