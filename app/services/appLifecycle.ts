import { AppState } from 'react-native';

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` when the app's state changes. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

export const phoneAppLifecycle: AppLifecycle = {
  // iOS reports `inactive` under Siri, Control Centre or a permission dialog, with the app still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
