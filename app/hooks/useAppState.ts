import { useStore } from 'zustand';

import { useRuntime } from '@/app/context/RuntimeContext';
import type { StoreActions } from '@/app/store/createAppStore';
import type { AppState } from '@/app/store/state';

/** `selector` must return a value that keeps its identity while the state is unchanged. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, selector);
}

export function useActions(): StoreActions {
  return useRuntime().store.actions;
}
