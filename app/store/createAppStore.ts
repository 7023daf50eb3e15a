import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncStore } from '@/app/sync/SyncStore';

import { ActionRunner, type StoreServices } from './ActionRunner';
import { createActions, type StoreActions } from './actions/createActions';
import { type AppState, INITIAL_STATE } from './state';
import { createSyncStore } from './sync/createSyncStore';

export type { StoreActions };

/** A read-only zustand store. It runs without React. */
export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  actions: StoreActions;
  sync: SyncStore;
}

export function createAppStore(services: StoreServices): AppStore {
  const store = createStore<AppState>(() => INITIAL_STATE);
  const runner = new ActionRunner(store, services);
  const { getState, getInitialState, subscribe } = store;
  return {
    getState,
    getInitialState,
    subscribe,
    actions: createActions(runner),
    sync: createSyncStore(store, runner),
  };
}
