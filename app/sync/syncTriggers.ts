import type { Services } from '@/app/services/services';

import { openLiveUpdates } from './openLiveUpdates';
import type { SessionToken } from './SessionToken';
import type { SyncActivityStore } from './syncActivity';
import {
  getPendingCount,
  getSyncedBabyIds,
  getUnsharedLogs,
  isBabySyncOn,
  isSyncOn,
} from './syncSelectors';
import type { SyncStore, SyncStoreState } from './SyncStore';

interface TriggerContext extends Pick<Services, 'appLifecycle' | 'network'> {
  store: SyncStore;
  activity: SyncActivityStore;
  sessionToken: SessionToken;
  syncNow(): Promise<void>;
}

/** Whether a baby has started to sync, or a log with pending records has changed. */
function hasNewWork(state: SyncStoreState, previous: SyncStoreState): boolean {
  const changedIds = state.logs
    .filter((log) => !previous.logs.includes(log))
    .map(({ baby }) => baby.id);
  return getSyncedBabyIds(state).some(
    (babyId) =>
      !isBabySyncOn(previous, babyId) ||
      (changedIds.includes(babyId) && getPendingCount(state, babyId) > 0),
  );
}

/** A baby that is added while sync is on is uploaded without a further question. */
function shareAddedBabies(store: SyncStore, state: SyncStoreState, previous: SyncStoreState): void {
  if (!state.account || !isSyncOn(previous) || !isSyncOn(state)) return;
  const previousIds = previous.logs.map(({ baby }) => baby.id);
  for (const { baby } of getUnsharedLogs(state)) {
    if (previousIds.includes(baby.id)) continue;
    // After a failed write the baby shows as being on this phone only, with an offer to upload it.
    store.shareBaby(baby.id, state.account.userId).catch(() => undefined);
  }
}

/** Calls `syncNow` whenever there may be something to exchange. Returns the function that stops. */
export function startSyncTriggers(context: TriggerContext): () => void {
  const { store, activity, sessionToken, appLifecycle, network, syncNow } = context;
  let closeLiveUpdates: (() => void) | null = null;

  function closeSocket(): void {
    closeLiveUpdates?.();
    closeLiveUpdates = null;
  }

  function updateSocket(): void {
    const isSignedIn = isSyncOn(store.getState()) && !activity.getState().isTokenMissing;
    if (isSignedIn && appLifecycle.isForeground()) {
      closeLiveUpdates ??= openLiveUpdates(network, sessionToken, syncNow);
    } else {
      closeSocket();
    }
  }

  const unsubscribers = [
    store.subscribe((state, previous) => {
      shareAddedBabies(store, state, previous);
      updateSocket();
      if (hasNewWork(state, previous)) void syncNow();
    }),
    activity.subscribe((state, previous) => {
      updateSocket();
      if (previous.isTokenMissing && !state.isTokenMissing) void syncNow();
    }),
    appLifecycle.subscribe(() => {
      updateSocket();
      if (appLifecycle.isForeground()) void syncNow();
    }),
    network.subscribeToReconnect(() => {
      // A socket from the previous network can look open and never deliver again.
      closeSocket();
      updateSocket();
      void syncNow();
    }),
  ];

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    closeSocket();
  };
}
