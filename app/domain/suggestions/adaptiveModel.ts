import { type DurationRange, getMidpointMin, getWidthMin } from '../baseline';
import type { Instant } from '../time';
import { shiftSession } from '../travel';
import { MAX_GAP_MIN, type WakeGap } from './history';
import { blendWithPrior, getRatingWeight } from './samples';
import { getSimilarityWeight } from './similarity';
import { getWeightedQuantile, type WeightedValue } from './weightedStatistics';

// docs/suggestions.md explains how these constants, and those of similarity.ts, were chosen.

export const MIN_ADAPTIVE_SAMPLE_COUNT = 5;
export const MIN_WAKE_WINDOW_MIN = 20;

const TAIL_FRACTION = 0.2;
const MARGIN_MIN = 15;
const OUTLIER_RATIO = 1.5;

/** False for a gap so short that it interrupts one sleep. */
export function isWakeWindow({ gapMin }: WakeGap): boolean {
  return gapMin >= MIN_WAKE_WINDOW_MIN;
}

/** Leaves out a single gap far longer than all the others, which hides an unlogged nap. */
function removeOutlier(samples: readonly WakeGap[]): WakeGap[] {
  const [, secondLongestMin = Infinity] = samples
    .map(({ gapMin }) => gapMin)
    .sort((first, second) => second - first);
  return samples.filter(({ gapMin }) => gapMin <= OUTLIER_RATIO * secondLongestMin);
}

/** Gives most weight to the gaps that began at about the same time of day as `wake`. */
export function weighGaps(samples: readonly WakeGap[], wake: Instant): WeightedValue[] {
  return samples.map((sample) => ({
    value: sample.gapMin,
    weight: getSimilarityWeight(shiftSession(sample.previous).end, wake) * getRatingWeight(sample),
  }));
}

/**
 * The middle 60% of the gaps at the time of day of `wake`, blended with `priorMin` and given a
 * margin on each side. `samples` must pass `isWakeWindow`. Null when there are too few of them.
 */
export function computeAdaptiveRange(
  samples: readonly WakeGap[],
  priorMin: number,
  wake: Instant,
): DurationRange | null {
  if (samples.length < MIN_ADAPTIVE_SAMPLE_COUNT) return null;

  const gaps = weighGaps(removeOutlier(samples), wake);
  const observed = {
    lowMin: getWeightedQuantile(gaps, TAIL_FRACTION),
    highMin: getWeightedQuantile(gaps, 1 - TAIL_FRACTION),
  };
  const centerMin = blendWithPrior(getMidpointMin(observed), priorMin, samples.length);
  const halfWidthMin = getWidthMin(observed) / 2 + MARGIN_MIN;
  return {
    lowMin: Math.max(centerMin - halfWidthMin, MIN_WAKE_WINDOW_MIN),
    highMin: Math.min(centerMin + halfWidthMin, MAX_GAP_MIN),
  };
}
