import type { BabyLog } from '@/app/domain/records';
import type { Share } from '@/app/domain/sharing';

import type { SyncStoreState } from './SyncStore';

export function isSyncOn({ settings, account }: SyncStoreState): boolean {
  return settings.storageMode === 'sync' && account !== null;
}

/** The signed-in account's share of the baby, unless it is gone. */
export function getLiveShare({ shares, account }: SyncStoreState, babyId: string): Share | null {
  const share = shares[babyId];
  return share && !share.isGone && share.userId === account?.userId ? share : null;
}

/** Whether the baby's records may be exchanged with the server. */
export function isBabySyncOn(state: SyncStoreState, babyId: string): boolean {
  return isSyncOn(state) && getLiveShare(state, babyId) !== null;
}

export function getSyncedBabyIds(state: SyncStoreState): string[] {
  return Object.keys(state.shares).filter((babyId) => isBabySyncOn(state, babyId));
}

/** The babies that no account has uploaded from this phone. */
export function getUnsharedLogs({ logs, shares }: SyncStoreState): BabyLog[] {
  return logs.filter(({ baby }) => !shares[baby.id]);
}

/**
 * The babies that turning sync on uploads. While there is a share to resume, those whose share is
 * gone are left out, so that resuming one log never undoes the erasure of another.
 */
export function getLogsToUpload(state: SyncStoreState): readonly BabyLog[] {
  const hasShareToResume = Object.values(state.shares).some(({ isGone }) => !isGone);
  return hasShareToResume ? getUnsharedLogs(state) : state.logs;
}

export function getPendingCount(state: SyncStoreState, babyId: string): number {
  return state.pendingCounts[babyId] ?? 0;
}
