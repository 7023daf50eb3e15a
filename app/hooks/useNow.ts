import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { useServices } from '@/app/context/RuntimeContext';
import { type Instant, MINUTE_MS } from '@/app/domain/time';

/**
 * The clock's time at this render. Renders again at each multiple of `intervalMs`, but only while
 * `isActive` is true and the app is in the foreground.
 */
export function useTickingClock(intervalMs: number, isActive = true): Instant {
  const { clock, appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isActive || !isForeground) return undefined;
    const timer = setTimeout(incrementTickCount, intervalMs - (clock.getNow() % intervalMs));
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isActive, isForeground, tickCount]);

  return clock.getNow();
}

/** `useTickingClock` for a screen. It pauses while the screen is not focused. */
export function useNow(intervalMs: number = MINUTE_MS): Instant {
  return useTickingClock(intervalMs, useIsFocused());
}
