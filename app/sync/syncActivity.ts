import { createStore, type StoreApi } from 'zustand/vanilla';

/** How far the latest run for one baby has come. */
export type BabyActivity =
  | { type: 'idle' }
  /** Reported only when a run needs more than one request. */
  | { type: 'transferring'; sentCount: number; receivedCount: number }
  | { type: 'failed'; error: unknown };

/** What sync knows only while the app runs. */
export interface SyncActivity {
  /** No token was found, or the server refused it. */
  isTokenMissing: boolean;
  /** Keyed by baby id. */
  babies: Readonly<Record<string, BabyActivity>>;
}

export type SyncActivityStore = StoreApi<SyncActivity>;

export function createSyncActivityStore(): SyncActivityStore {
  return createStore<SyncActivity>(() => ({ isTokenMissing: false, babies: {} }));
}

export function setBabyActivity(
  store: SyncActivityStore,
  babyId: string,
  activity: BabyActivity,
): void {
  store.setState(({ babies }) => ({ babies: { ...babies, [babyId]: activity } }));
}
