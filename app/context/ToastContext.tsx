import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { ScreenReader } from '@/app/services/screenReader';

import { useServices } from './RuntimeContext';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** A persistent toast stays until the user acts on it or dismisses it. */
  isPersistent?: boolean;
}

interface ToastState {
  toast: Toast | null;
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Hides the toast unless it is persistent. */
  hideTimedToast(): void;
}

function createToastStore(screenReader: ScreenReader): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast(toast) {
      screenReader.announce(toast.message);
      set({ toast });
    },
    hideToast: () => set({ toast: null }),
    hideTimedToast: () => set(({ toast }) => ({ toast: toast?.isPersistent ? toast : null })),
  }));
}

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { screenReader } = useServices();
  const [store] = useState(() => createToastStore(screenReader));
  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastState<T>(selector: (state: ToastState) => T): T {
  return useStore(useRequiredContext(ToastContext, 'ToastContext'), selector);
}

export function useShowToast(): ToastState['showToast'] {
  return useToastState((state) => state.showToast);
}
