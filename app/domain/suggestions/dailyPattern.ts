import { getAdjustedAge } from '../age';
import type { ClosedSession } from '../records';
import { roundToStep } from '../statistics';
import { addMinutes, getDayStart, type Instant, MINUTE_MS } from '../time';
import { isWakeWindow, MIN_ADAPTIVE_SAMPLE_COUNT, weighGaps } from './adaptiveModel';
import { type BedtimePattern, computeBedtimePattern, MIN_PATTERN_AGE_MONTHS } from './bedtime';
import type { WakeGap } from './history';
import { memoizeByLog } from './memoizeByLog';
import { ESTIMATE_STEP_MIN, estimateNapMin, getRecentNaps } from './napDuration';
import { getNapSamples } from './samples';
import { getWeightedQuantile } from './weightedStatistics';

const MIN_HISTORY_DAY_COUNT = 3;
const MEDIAN = 0.5;

/** The baby's recent days. Its functions take and return instants with the travel shift added. */
export interface DailyPattern {
  gaps: WakeGap[];
  naps: ClosedSession[];
  bedtime: BedtimePattern | null;
}

/** Null until the baby is old enough and naps are logged on enough days. */
export const computeDailyPattern = memoizeByLog((log, referenceTime): DailyPattern | null => {
  if (getAdjustedAge(log.baby, referenceTime).months < MIN_PATTERN_AGE_MONTHS) return null;

  const gaps = getNapSamples(log.sessions, referenceTime).filter(isWakeWindow);
  const dayCount = new Set(gaps.map(({ next }) => getDayStart(next.start))).size;
  if (gaps.length < MIN_ADAPTIVE_SAMPLE_COUNT || dayCount < MIN_HISTORY_DAY_COUNT) return null;
  return {
    gaps,
    naps: getRecentNaps(log.sessions, referenceTime),
    bedtime: computeBedtimePattern(log, referenceTime),
  };
});

export function roundToEstimateStep(instant: Instant): Instant {
  return roundToStep(instant, ESTIMATE_STEP_MIN * MINUTE_MS);
}

export function estimateNapStart(pattern: DailyPattern, wake: Instant): Instant {
  const gapMin = getWeightedQuantile(weighGaps(pattern.gaps, wake), MEDIAN);
  return roundToEstimateStep(addMinutes(wake, gapMin));
}

export function estimateNapEnd(pattern: DailyPattern, start: Instant): Instant {
  return addMinutes(start, estimateNapMin(pattern.naps, start, MEDIAN));
}
