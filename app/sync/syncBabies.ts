import type { ApiClient } from '@/app/api/ApiClient';
import { getApiErrorCode, getRetryAfterMs } from '@/app/api/ApiError';

import type { SessionToken } from './SessionToken';
import { setBabyActivity, type SyncActivityStore } from './syncActivity';
import { getPendingCount, getSyncedBabyIds, isBabySyncOn } from './syncSelectors';
import type { RecordSet, SyncStore } from './SyncStore';

/** A quarter of the server's limit: about 90 kB, which a weak connection sends within the timeout. */
const MAX_RECORDS_PER_REQUEST = 250;

interface SyncContext {
  store: SyncStore;
  api: ApiClient;
  sessionToken: SessionToken;
  activity: SyncActivityStore;
  /** Aborted when the runtime stops. */
  signal: AbortSignal;
}

function countRecords({ baby, sessions, feeds }: RecordSet): number {
  return (baby ? 1 : 0) + sessions.length + feeds.length;
}

/** Updates the store after the server refused a request. Rethrows any other `error`. */
function recoverFromRefusal(store: SyncStore, babyId: string, error: unknown): Promise<void> {
  const code = getApiErrorCode(error);
  if (code === 'notMember') return store.markShareGone(babyId);
  if (code === 'cursorConflict' || code === 'invalidCursor') return store.restartPush(babyId);
  if (code === 'cursorExpired') return store.restartPull(babyId);
  throw error;
}

/** False when only the user can remove the cause. */
function isRetryable(error: unknown): boolean {
  const code = getApiErrorCode(error);
  return code !== 'unauthorized' && code !== 'babyLimitReached';
}

/** Exchanges changes until the outbox is empty and the server has no further page. */
async function syncBaby(
  { store, api, sessionToken, activity, signal }: SyncContext,
  babyId: string,
): Promise<void> {
  // The user can switch to device only, sign out or remove the baby during any await.
  const isCancelled = (): boolean => signal.aborted || !isBabySyncOn(store.getState(), babyId);
  const progress = { sentCount: 0, receivedCount: 0 };
  let recordLimit = MAX_RECORDS_PER_REQUEST;
  let hasRecovered = false;

  // Read first, so that no I/O lies between the last check of `isCancelled` and the request.
  await sessionToken.requireToken();
  while (!isCancelled()) {
    const sent = await store.getOutgoingChanges(babyId, recordLimit);
    if (isCancelled()) return;
    try {
      const incoming = await api.exchangeChanges(sent);
      if (isCancelled()) return;
      await store.applyIncomingChanges(sent, incoming);
      if (!incoming.hasMore && getPendingCount(store.getState(), babyId) === 0) return;

      progress.sentCount += countRecords(sent);
      progress.receivedCount += countRecords(incoming);
      const isLargeTransfer = progress.receivedCount >= MAX_RECORDS_PER_REQUEST;
      if (isLargeTransfer) setBabyActivity(activity, babyId, { type: 'transferring', ...progress });
    } catch (error) {
      if (isCancelled()) return;
      if (getApiErrorCode(error) === 'payloadTooLarge' && countRecords(sent) > 1) {
        recordLimit = Math.floor(countRecords(sent) / 2);
      } else {
        // A second refusal waits for the backoff: a restart can send the whole history.
        if (hasRecovered) throw error;
        await recoverFromRefusal(store, babyId, error);
        hasRecovered = true;
      }
    }
  }
}

/** One run. A baby's failure does not stop the others. Rejects with the longest `Retry-After`. */
export async function syncBabies(context: SyncContext): Promise<void> {
  const { store, activity } = context;
  // A failed read fails again for each baby, whose status then shows it.
  await store.waitForFullLoad().catch(() => undefined);
  const errors: unknown[] = [];
  await Promise.all(
    getSyncedBabyIds(store.getState()).map(async (babyId) => {
      try {
        await syncBaby(context, babyId);
        setBabyActivity(activity, babyId, { type: 'idle' });
      } catch (error) {
        setBabyActivity(activity, babyId, { type: 'failed', error });
        if (isRetryable(error)) errors.push(error);
      }
    }),
  );
  errors.sort((first, second) => getRetryAfterMs(second) - getRetryAfterMs(first));
  if (errors.length > 0) throw errors[0];
}
