import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useSyncExternalStore } from 'react';

import { useServices } from '@/app/context/RuntimeContext';
import { type Instant, MINUTE_MS } from '@/app/domain/time';

/**
 * The clock's time at this render. Renders again at each multiple of `intervalMs` after `origin`,
 * but only while `isActive` is true and the app is in the foreground.
 */
export function useTickingClock(intervalMs: number, { origin = 0, isActive = true } = {}): Instant {
  const { clock, appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isActive || !isForeground) return undefined;
    const delayMs = intervalMs - ((clock.getNow() - origin) % intervalMs);
    const timer = setTimeout(incrementTickCount, delayMs);
    return () => clearTimeout(timer);
  }, [clock, intervalMs, origin, isActive, isForeground, tickCount]);

  return clock.getNow();
}

/** `useTickingClock` for a screen. It pauses while the screen is not focused. */
export function useNow(intervalMs: number = MINUTE_MS, origin?: Instant): Instant {
  return useTickingClock(intervalMs, { origin, isActive: useIsFocused() });
}
