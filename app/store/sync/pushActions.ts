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

export function getOutgoingChanges(
  { database }: ActionContext,
  babyId: string,
  recordLimit: number,
): OutgoingChanges {
  const storage = database.getBaby(babyId);
  const pending = getRecordsByStatus(storage, 'pending');
  const remainingCount = recordLimit - (pending.baby ? 1 : 0);
  const sessions = pending.sessions.slice(0, remainingCount);
  const feeds = pending.feeds.slice(0, remainingCount - sessions.length);
  const cursor = storage.share.value?.cursor ?? null;
  return { babyId, cursor, baby: pending.baby, sessions, feeds };
}

export function getRejectedRecords({ database }: ActionContext, babyId: string): RecordSet {
  return getRecordsByStatus(database.getBaby(babyId), 'rejected');
}

export async function restartPush({ database }: ActionContext, babyId: string): Promise<void> {
  const baby = database.getBaby(babyId);
  for (const table of baby.getTables()) {
    const entries = table.getEntries().filter(({ syncStatus }) => syncStatus !== 'pending');
    await table.putEntries(entries.map((entry) => ({ ...entry, syncStatus: 'pending' })));
  }
  // The cursor goes last: after an interruption the server refuses it again, and this is repeated.
  await baby.resetCursor();
}
