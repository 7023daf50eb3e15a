import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/app/context/RuntimeContext';
import type { SyncRuntime } from '@/app/runtime/startSync';
import { type BabySyncStatus, getBabySyncStatus } from '@/app/sync/babySyncStatus';

import { useAppState } from './useAppState';

export function useSync(): SyncRuntime {
  return useRuntime().sync;
}

export function useSyncStatus(babyId: string): BabySyncStatus {
  const activity = useStore(useSync().activity);
  return useAppState(useShallow((state) => getBabySyncStatus(state, activity, babyId)));
}

export function useIsSignedIn(): boolean {
  const isTokenMissing = useStore(useSync().activity, (activity) => activity.isTokenMissing);
  return useAppState((state) => state.account !== null) && !isTokenMissing;
}
