import { shallow } from 'zustand/vanilla/shallow';

import type { VersionedRecord } from '@/app/domain/records';
import type { Entry, Table } from '@/app/storage/entries';

interface Exchange<T> {
  sent: readonly T[];
  incoming: readonly T[];
  rejectedIds: ReadonlySet<string>;
}

/** Returns `local` itself when `incoming` changes nothing. */
function mergeRecord<T extends VersionedRecord>(
  local: Entry<T> | undefined,
  incoming: T,
): Entry<T> {
  if (local && local.record.updatedAt > incoming.updatedAt) {
    // The server lacks this version, so it must be sent again and not dropped.
    return local.syncStatus === 'unconfirmed' ? { ...local, syncStatus: 'pending' } : local;
  }
  if (local && shallow(local.record, incoming)) {
    return local.syncStatus === 'synced' ? local : { ...local, syncStatus: 'synced' };
  }
  return { ...local, record: incoming, syncStatus: 'synced' };
}

/** The entries of `table` that one request and its response change. */
export function mergeResponse<T extends VersionedRecord>(
  table: Table<T>,
  { sent, incoming, rejectedIds }: Exchange<T>,
): Entry<T>[] {
  const changes = new Map<string, Entry<T>>();
  for (const { id, updatedAt } of sent) {
    const local = table.getEntry(id);
    if (local?.record.updatedAt === updatedAt) {
      // Deleting a rejected record ends its report, although the server refuses the tombstone too.
      const isRejected = rejectedIds.has(id) && !local.record.deleted;
      changes.set(id, { ...local, syncStatus: isRejected ? 'rejected' : 'synced' });
    }
  }
  for (const record of incoming) {
    const local = changes.get(record.id) ?? table.getEntry(record.id);
    const merged = mergeRecord(local, record);
    if (merged !== local) changes.set(record.id, merged);
  }
  return [...changes.values()];
}
