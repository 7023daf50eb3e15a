import { type DurationRange, getMidpointMin, getWidthMin } from '../baseline';
import { clampValue } from '../statistics';
import type { Instant } from '../time';
import type { WakeGap } from './history';
import { blendWithPrior, getRatingWeight, getRecencyWeight } from './samples';
import {
  getWeightedMean,
  getWeightedStandardDeviation,
  type WeightedValue,
} from './weightedStatistics';

export const STANDARD_HALF_LIFE_DAYS = 3;

const MIN_SPREAD_SAMPLE_COUNT = 3;
const HALF_WIDTH_PER_DEVIATION = 1.5;
const MIN_HALF_WIDTH_MIN = 10;
const MAX_HALF_WIDTH_MIN = 60;

/** The baseline widened by 30% on each side. */
export function getClampBounds(baseline: DurationRange): DurationRange {
  // 45 * 0.7 is 31.499…, which would round down; whole percentages keep the halves exact.
  return { lowMin: (baseline.lowMin * 70) / 100, highMin: (baseline.highMin * 130) / 100 };
}

export function computeHalfWidthMin(values: readonly WeightedValue[]): number {
  const halfWidthMin = HALF_WIDTH_PER_DEVIATION * getWeightedStandardDeviation(values);
  return clampValue(halfWidthMin, MIN_HALF_WIDTH_MIN, MAX_HALF_WIDTH_MIN);
}

/** The range that `samples` and `baseline` give before the clamp. */
export function computeUnclampedRange(
  samples: readonly WakeGap[],
  baseline: DurationRange,
  referenceTime: Instant,
): DurationRange {
  if (samples.length === 0) return baseline;
  const gaps = samples.map((sample) => ({
    value: sample.gapMin,
    weight:
      getRecencyWeight(sample.next.start, referenceTime, STANDARD_HALF_LIFE_DAYS) *
      getRatingWeight(sample),
  }));
  const centerMin = blendWithPrior(getWeightedMean(gaps), getMidpointMin(baseline), gaps.length);
  const halfWidthMin =
    gaps.length < MIN_SPREAD_SAMPLE_COUNT ? getWidthMin(baseline) / 2 : computeHalfWidthMin(gaps);
  return { lowMin: centerMin - halfWidthMin, highMin: centerMin + halfWidthMin };
}

/** Shifts `range` inside `bounds`, keeping its width. It is cut only when wider than `bounds`. */
export function shiftIntoBounds(range: DurationRange, bounds: DurationRange): DurationRange {
  const widthMin = Math.min(getWidthMin(range), getWidthMin(bounds));
  const lowMin = clampValue(range.lowMin, bounds.lowMin, bounds.highMin - widthMin);
  return { lowMin, highMin: lowMin + widthMin };
}
