import type { Services } from '@/app/services/services';
import { type AppStore, createAppStore } from '@/app/store/createAppStore';

import { type HandsFreeRuntime, startHandsFree } from './startHandsFree';
import { startSync, type SyncRuntime } from './startSync';

/** The store and its subscribers. It needs no React, so background tasks and voice use it too. */
export interface Runtime {
  services: Services;
  store: AppStore;
  handsFree: HandsFreeRuntime;
  sync: SyncRuntime;
  /** Removes everything that Napling keeps on this phone. The server's copy is untouched. */
  deleteAllData(): Promise<void>;
  stop(): void;
}

export function startRuntime(services: Services): Runtime {
  const store = createAppStore(services);
  const handsFree = startHandsFree(store, services);
  const sync = startSync(store, services);
  void store.actions.load();

  return {
    services,
    store,
    handsFree,
    sync,
    async deleteAllData() {
      await sync.clearDeviceData();
      await services.fileSharing.deleteExportedFiles();
      await store.actions.deleteAllData();
      await handsFree.clearDeviceData();
    },
    stop() {
      handsFree.stop();
      sync.stop();
    },
  };
}
