import { getSum } from './statistics';
import { getMinutesBetween, type Instant, MINUTE_MS } from './time';

/** A half-open span of time: it includes `start` and excludes `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export function getDurationMin(interval: Interval): number {
  return getMinutesBetween(interval.start, interval.end);
}

export function compareByStart(first: Interval, second: Interval): number {
  return first.start - second.start;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** The parts of `intervals` that lie inside `bounds`. Other fields are kept. */
export function clipIntervals<T extends Interval>(intervals: readonly T[], bounds: Interval): T[] {
  return intervals
    .filter((interval) => hasOverlap(interval, bounds))
    .map((interval) => ({
      ...interval,
      start: Math.max(interval.start, bounds.start),
      end: Math.min(interval.end, bounds.end),
    }));
}

/** Joins intervals that overlap or touch. `intervals` must ascend by `start`. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of intervals) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Total minutes, with overlapping time counted once. `intervals` must ascend by `start`. */
export function getCoveredMin(intervals: readonly Interval[]): number {
  // Milliseconds add up exactly. Fractions of a minute can sum to just under a threshold.
  return getSum(mergeIntervals(intervals).map(({ start, end }) => end - start)) / MINUTE_MS;
}
