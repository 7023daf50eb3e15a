import { getAdjustedAge } from '../age';
import { type DurationRange, getBaseline, getMidpointMin, getWidthMin } from '../baseline';
import type { Instant } from '../time';
import { memoizeByLog } from './memoizeByLog';
import { getNapSamples } from './samples';
import { computeUnclampedRange, getClampBounds, shiftIntoBounds } from './standardModel';
import { createWindow, roundRange } from './window';

export interface Recommendation {
  babyId: string;
  /** The reference time: the last wake, or now when there is no recent one. */
  computedAt: Instant;
  windowStart: Instant;
  windowEnd: Instant;
  centerMin: number;
  halfWidthMin: number;
  sampleCount: number;
  /** The window in whole minutes after waking. */
  range: DurationRange;
  baseline: DurationRange;
}

/** The next nap window for a baby who woke at `referenceTime`. Later sessions have no effect. */
export const computeRecommendation = memoizeByLog((log, referenceTime): Recommendation => {
  const baseline = getBaseline(getAdjustedAge(log.baby, referenceTime).months);
  const samples = getNapSamples(log.sessions, referenceTime);
  const unclampedRange = computeUnclampedRange(samples, baseline, referenceTime);
  const range = roundRange(shiftIntoBounds(unclampedRange, getClampBounds(baseline)));
  const window = createWindow(referenceTime, range);
  return {
    babyId: log.baby.id,
    computedAt: referenceTime,
    windowStart: window.start,
    windowEnd: window.end,
    centerMin: Math.round(getMidpointMin(range)),
    halfWidthMin: Math.round(getWidthMin(range) / 2),
    sampleCount: samples.length,
    range,
    baseline,
  };
});
