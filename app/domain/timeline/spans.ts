import type { Interval } from '../intervals';
import { clampValue } from '../statistics';
import type { Instant } from '../time';

/** 48 points of the bar on the narrowest phone. */
const MIN_TARGET_WIDTH = 0.155;

/** A horizontal extent, in fractions of a bar's width. */
export interface Span {
  left: number;
  right: number;
}

/** From 0 at the start of `period` to 1 at its end. */
export function getFraction(instant: Instant, period: Interval): number {
  return (instant - period.start) / (period.end - period.start);
}

export function getSpan({ start, end }: Interval, period: Interval): Span {
  return { left: getFraction(start, period), right: getFraction(end, period) };
}

/** `span` widened to a thumb's width, but no further than halfway to each of `neighbors`. */
export function getTouchTarget(span: Span, neighbors: readonly Span[]): Span {
  const centeredLeft = (span.left + span.right - MIN_TARGET_WIDTH) / 2;
  let left = clampValue(centeredLeft, 0, 1 - MIN_TARGET_WIDTH);
  let right = left + MIN_TARGET_WIDTH;
  for (const neighbor of neighbors) {
    if (neighbor.left < span.left) left = Math.max(left, (neighbor.right + span.left) / 2);
    if (neighbor.right > span.right) right = Math.min(right, (span.right + neighbor.left) / 2);
  }
  return { left: Math.min(left, span.left), right: Math.max(right, span.right) };
}
