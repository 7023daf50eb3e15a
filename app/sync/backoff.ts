import { MINUTE_MS, SECOND_MS } from '@/app/domain/time';

/** A random delay in the upper half of a limit that doubles from 2 s to at most 1 min. */
export function getBackoffDelayMs(failureCount: number): number {
  const limitMs = Math.min(2 ** failureCount * SECOND_MS, MINUTE_MS);
  return (limitMs * (1 + Math.random())) / 2;
}
