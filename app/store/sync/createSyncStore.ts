import type { StoreApi } from 'zustand/vanilla';

import type { SyncStore } from '@/app/sync/SyncStore';

import type { ActionRunner } from '../ActionRunner';
import { updateSettings } from '../actions/settingsActions';
import { bindActions } from '../bindActions';
import type { AppState } from '../state';
import { applyIncomingChanges, restartPull } from './pullActions';
import { getOutgoingChanges, getRejectedRecords, restartPush } from './pushActions';
import {
  keepBabyLocal,
  markShareGone,
  moveEntries,
  saveMembership,
  setAccount,
  shareBaby,
} from './shareActions';

const ACTIONS = { updateSettings, setAccount, saveMembership, markShareGone, keepBabyLocal };

const FULL_HISTORY_ACTIONS = {
  shareBaby,
  moveEntries,
  getOutgoingChanges,
  applyIncomingChanges,
  restartPush,
  restartPull,
  getRejectedRecords,
};

export function createSyncStore(store: StoreApi<AppState>, runner: ActionRunner): SyncStore {
  return {
    ...bindActions(ACTIONS, (action) => runner.runAction(action)),
    ...bindActions(FULL_HISTORY_ACTIONS, (action) => runner.runActionAfterFullLoad(action)),
    getState: store.getState,
    subscribe: store.subscribe,
    waitForFullLoad: () => runner.waitForFullLoad(),
  };
}
