import { ApiClient } from '@/app/api/ApiClient';
import { HttpClient } from '@/app/api/HttpClient';
import type { Services } from '@/app/services/services';
import type { AppStore } from '@/app/store/createAppStore';
import { AccountActions } from '@/app/sync/AccountActions';
import { RetryLoop } from '@/app/sync/RetryLoop';
import { SessionToken } from '@/app/sync/SessionToken';
import { SharingActions } from '@/app/sync/SharingActions';
import { createSyncActivityStore, type SyncActivityStore } from '@/app/sync/syncActivity';
import { syncBabies } from '@/app/sync/syncBabies';
import { startSyncTriggers } from '@/app/sync/syncTriggers';

export interface SyncRuntime {
  /** Sends the signed-in user's token. */
  api: ApiClient;
  account: AccountActions;
  sharing: SharingActions;
  activity: Omit<SyncActivityStore, 'setState'>;
  /** Resolves after one attempt. Never rejects, and does nothing in device-only mode. */
  syncNow(): Promise<void>;
  /** Removes the token, which is all that sync keeps outside the store. */
  clearDeviceData(): Promise<void>;
  stop(): void;
}

export function startSync(
  { sync: store }: AppStore,
  {
    appLifecycle,
    clock,
    network,
    tokenStore,
  }: Pick<Services, 'appLifecycle' | 'clock' | 'network' | 'tokenStore'>,
): SyncRuntime {
  const activity = createSyncActivityStore();
  const sessionToken = new SessionToken(tokenStore, activity);
  const api = new ApiClient(new HttpClient(network, sessionToken));
  const account = new AccountActions(store, api, sessionToken);

  const abortController = new AbortController();
  const { signal } = abortController;
  const loop = new RetryLoop(
    () => syncBabies({ store, api, sessionToken, activity, signal }),
    clock,
  );
  const syncNow = (): Promise<void> => loop.requestRun();
  const stopTriggers = startSyncTriggers({
    store,
    activity,
    sessionToken,
    appLifecycle,
    network,
    syncNow,
  });

  return {
    api,
    account,
    sharing: new SharingActions(store, api),
    activity,
    syncNow,
    clearDeviceData: () => account.discardToken(),
    stop() {
      stopTriggers();
      loop.stop();
      abortController.abort();
    },
  };
}
