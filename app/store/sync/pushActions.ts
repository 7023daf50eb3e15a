import type { BabyStorage } from '@/app/storage/BabyStorage';
import type { SyncStatus } from '@/app/storage/entries';
import type { OutgoingChanges, RecordSet } from '@/app/sync/SyncStore';

import type { ActionContext } from '../ActionContext';

function getRecordsByStatus(baby: BabyStorage, syncStatus: SyncStatus): RecordSet {
  return {
    baby: baby.profile.getEntriesByStatus(syncStatus)[0]?.record ?? null,
    sessions: baby.sessions.getEntriesByStatus(syncStatus).map(({ record }) => record),
    feeds: baby.feeds.getEntriesByStatus(syncStatus).map(({ record }) => record),
  };
}

async function markPending(baby: BabyStorage, statuses: readonly SyncStatus[]): Promise<void> {
  for (const table of baby.getTables()) {
    const entries = statuses.flatMap((status) => table.getEntriesByStatus(status));
    await table.putEntries(entries.map((entry) => ({ ...entry, syncStatus: 'pending' })));
  }
}

export async function getOutgoingChanges(
  { database }: ActionContext,
  babyId: string,
  recordLimit: number,
): Promise<OutgoingChanges> {
  const storage = database.getBaby(babyId);
  const cursor = storage.share.value?.cursor ?? null;
  // Without a cursor, a restored server cannot report that it has lost records that it accepted.
  if (cursor === null) await markPending(storage, ['synced']);

  const pending = getRecordsByStatus(storage, 'pending');
  const remainingCount = recordLimit - (pending.baby ? 1 : 0);
  const sessions = pending.sessions.slice(0, remainingCount);
  const feeds = pending.feeds.slice(0, remainingCount - sessions.length);
  return { babyId, cursor, baby: pending.baby, sessions, feeds };
}

export function getRejectedRecords({ database }: ActionContext, babyId: string): RecordSet {
  return getRecordsByStatus(database.getBaby(babyId), 'rejected');
}

export async function restartPush({ database }: ActionContext, babyId: string): Promise<void> {
  const baby = database.getBaby(babyId);
  await markPending(baby, ['synced', 'unconfirmed', 'rejected']);
  // The cursor goes last: after an interruption the server refuses it again, and this is repeated.
  await baby.resetCursor();
}
