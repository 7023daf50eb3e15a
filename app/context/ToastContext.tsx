import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** A persistent toast stays until the user acts on it or dismisses it. */
  isPersistent?: boolean;
}

interface ToastState {
  toast: Toast | null;
  /** A native modal covers the root view, so each sheet has its own host. The last one draws. */
  hostIds: string[];
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    hostIds: [],
    showToast(toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      set({ toast });
    },
    hideToast: () => set({ toast: null }),
    registerHost(hostId) {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => set(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    },
  }));
}

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<T>(selector: (state: ToastState) => T): T {
  return useStore(useRequiredContext(ToastContext, 'ToastContext'), selector);
}

export function useShowToast(): ToastState['showToast'] {
  return useToastState((state) => state.showToast);
}
