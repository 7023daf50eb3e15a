import { type DurationRange, getWidthMin } from '../baseline';
import type { RecommendationModel } from '../records';
import { getSum } from '../statistics';
import type { Instant } from '../time';
import { isWakeWindow } from './adaptiveModel';
import type { WakeGap } from './history';
import type { SleepLog } from './memoizeByLog';
import { estimateWakeWindow } from './recommendation';
import { getNapSamples } from './samples';

export const MIN_ACCURACY_NAP_COUNT = 10;

/** A range that was suggested, and the time awake that followed. */
export interface Outcome {
  range: DurationRange;
  gapMin: number;
}

export interface ModelAccuracy {
  /** The fraction of naps that started inside the range. */
  coverage: number;
  meanWidthMin: number;
}

export interface RecentAccuracy {
  napCount: number;
  /** Null with fewer than `MIN_ACCURACY_NAP_COUNT` naps. */
  byModel: Record<RecommendationModel, ModelAccuracy> | null;
}

/** Pairs each of `gaps` with the range that `model` gives from the sessions before it. */
export function replayModel(
  log: SleepLog,
  gaps: readonly WakeGap[],
  model: RecommendationModel,
): Outcome[] {
  return gaps.map(({ previous, gapMin }) => ({
    range: estimateWakeWindow(log, previous.end, model).range,
    gapMin,
  }));
}

/** The minutes by which the gap fell outside its range. Zero on either edge. */
export function getDistanceOutsideMin({ range, gapMin }: Outcome): number {
  return Math.max(0, range.lowMin - gapMin, gapMin - range.highMin);
}

export function isCovered(outcome: Outcome): boolean {
  return getDistanceOutsideMin(outcome) === 0;
}

function summarizeOutcomes(outcomes: readonly Outcome[]): ModelAccuracy {
  return {
    coverage: outcomes.filter(isCovered).length / outcomes.length,
    meanWidthMin: getSum(outcomes.map(({ range }) => getWidthMin(range))) / outcomes.length,
  };
}

/** How each model would have done for the naps of the 14 days before `now`. */
export function computeRecentAccuracy(log: SleepLog, now: Instant): RecentAccuracy {
  const gaps = getNapSamples(log.sessions, now).filter(isWakeWindow);
  if (gaps.length < MIN_ACCURACY_NAP_COUNT) return { napCount: gaps.length, byModel: null };
  return {
    napCount: gaps.length,
    byModel: {
      standard: summarizeOutcomes(replayModel(log, gaps, 'standard')),
      adaptive: summarizeOutcomes(replayModel(log, gaps, 'adaptive')),
    },
  };
}
