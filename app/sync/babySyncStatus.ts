import { type ApiErrorCode, getApiErrorCode } from '@/app/api/ApiError';
import type { Instant } from '@/app/domain/time';

import type { SyncActivity } from './syncActivity';
import { getPendingCount } from './syncSelectors';
import type { SyncStoreState } from './SyncStore';

export type BabySyncStatus =
  | { type: 'deviceOnly' }
  /** Sync is on, but not for this baby. */
  | { type: 'notUploaded' }
  | { type: 'signInRequired' }
  | { type: 'otherAccount' }
  | { type: 'shareGone' }
  | { type: 'babyLimitReached' }
  | { type: 'uploading'; sentCount: number; totalCount: number }
  | { type: 'downloading'; receivedCount: number }
  /** `errorCode` is null when the phone's storage failed. */
  | {
      type: 'retrying';
      errorCode: ApiErrorCode | null;
      pendingCount: number;
      lastSyncedAt: Instant | null;
    }
  | { type: 'syncing' }
  | { type: 'recordsRejected'; rejectedCount: number }
  | { type: 'synced'; lastSyncedAt: Instant };

/** The first status that applies. */
export function getBabySyncStatus(
  state: SyncStoreState,
  { isTokenMissing, babies }: SyncActivity,
  babyId: string,
): BabySyncStatus {
  const share = state.shares[babyId];
  if (state.settings.storageMode === 'local') return { type: 'deviceOnly' };
  if (!state.account || isTokenMissing) return { type: 'signInRequired' };
  if (!share || share.isKeptLocal) return { type: 'notUploaded' };
  if (share.userId !== state.account.userId) return { type: 'otherAccount' };
  if (share.isGone) return { type: 'shareGone' };

  const { lastSyncedAt } = share;
  const activity = babies[babyId];
  const pendingCount = getPendingCount(state, babyId);
  if (activity?.type === 'failed') {
    const errorCode = getApiErrorCode(activity.error);
    if (errorCode === 'babyLimitReached') return { type: 'babyLimitReached' };
    return { type: 'retrying', errorCode, pendingCount, lastSyncedAt };
  }
  if (activity?.type === 'transferring') {
    const { sentCount, receivedCount } = activity;
    if (pendingCount === 0) return { type: 'downloading', receivedCount };
    return { type: 'uploading', sentCount, totalCount: sentCount + pendingCount };
  }
  if (pendingCount > 0 || lastSyncedAt === null) return { type: 'syncing' };

  const rejectedCount = state.rejectedCounts[babyId] ?? 0;
  return rejectedCount > 0
    ? { type: 'recordsRejected', rejectedCount }
    : { type: 'synced', lastSyncedAt };
}

/** Whether the baby will not sync until the user acts. */
export function isActionRequired({ type }: BabySyncStatus): boolean {
  return ['signInRequired', 'otherAccount', 'shareGone', 'babyLimitReached'].includes(type);
}
