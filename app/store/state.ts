import type { SleepSession } from '@/app/domain/records';
import { DEFAULT_SETTINGS } from '@/app/domain/settings';
import type { SyncStoreState } from '@/app/sync/SyncStore';

/**
 * `recentLoaded` is enough for Home: every baby, each open session and the recent history.
 * `historyFailed` has the same, but an older month could not be read. `failed` has nothing.
 */
export type LoadStatus = 'loading' | 'recentLoaded' | 'fullyLoaded' | 'historyFailed' | 'failed';

/** A pull reopened a session that was ended on this phone, or moved its end. */
export interface EndConflict {
  localVersion: SleepSession;
  currentVersion: SleepSession;
}

/** An open session shares time with another, and the user has not said why. */
export interface OpenSessionOverlap {
  openSession: SleepSession;
  otherSession: SleepSession;
}

export interface AppState extends SyncStoreState {
  loadStatus: LoadStatus;
  /** Stored values that failed their schema and were set aside. */
  quarantinedCount: number;
  endConflicts: readonly EndConflict[];
  /** At most one for each baby. */
  openSessionOverlaps: readonly OpenSessionOverlap[];
}

export const INITIAL_STATE: AppState = {
  loadStatus: 'loading',
  settings: DEFAULT_SETTINGS,
  logs: [],
  quarantinedCount: 0,
  account: null,
  shares: {},
  pendingCounts: {},
  rejectedCounts: {},
  endConflicts: [],
  openSessionOverlaps: [],
};
