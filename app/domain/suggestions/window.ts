import type { DurationRange } from '../baseline';
import type { Interval } from '../intervals';
import { addMinutes, type Instant, truncateToMinute } from '../time';

/** Absorbs floating-point error, so that a computed 72.49999999999999 rounds like 72.5. */
export const FLOAT_TOLERANCE = 1e-9;

export type WindowPhase = 'upcoming' | 'open' | 'passed';

/** Rounds both edges half up to the minute. */
export function roundRange({ lowMin, highMin }: DurationRange): DurationRange {
  return {
    lowMin: Math.round(lowMin + FLOAT_TOLERANCE),
    highMin: Math.round(highMin + FLOAT_TOLERANCE),
  };
}

/** `range` after `wake`, without seconds, so the window opens when the clock shows its start. */
export function createWindow(wake: Instant, range: DurationRange): Interval {
  return {
    start: truncateToMinute(addMinutes(wake, range.lowMin)),
    end: truncateToMinute(addMinutes(wake, range.highMin)),
  };
}

export function getWindowPhase(window: Interval, now: Instant): WindowPhase {
  if (now < window.start) return 'upcoming';
  return now < window.end ? 'open' : 'passed';
}
