import { getAdjustedAge } from '../age';
import { type DurationRange, getBaseline, getMidpointMin, getWidthMin } from '../baseline';
import type { RecommendationModel } from '../records';
import { getMedian } from '../statistics';
import { getMinuteOfDay, type Instant, setMinuteOfDay, truncateToMinute } from '../time';
import { shiftSession } from '../travel';
import { computeAdaptiveRange, isWakeWindow } from './adaptiveModel';
import { getCurrentShiftMs, getRecentlyEndedSession } from './history';
import { memoizeByLog, type SleepLog } from './memoizeByLog';
import { getNapSamples } from './samples';
import { computeUnclampedRange, getClampBounds, shiftIntoBounds } from './standardModel';
import { MORNING_START_MINUTE } from '../timesOfDay';
import { createWindow, roundRange } from './window';

export interface WakeWindowEstimate {
  /** The model that gave `range`: `standard` while `adaptive` has too few samples. */
  model: RecommendationModel;
  /** Whole minutes after waking. */
  range: DurationRange;
  baseline: DurationRange;
  sampleCount: number;
  /** Whether the bounds for the baby's age moved or cut `range`. */
  isClamped: boolean;
}

export interface Recommendation extends WakeWindowEstimate {
  babyId: string;
  /** The reference time: the last wake, or now when there is no recent one. */
  computedAt: Instant;
  windowStart: Instant;
  windowEnd: Instant;
  centerMin: number;
  halfWidthMin: number;
}

/** The last wake, or the current minute when there is no recent wake. */
export function getReferenceTime(log: SleepLog, now: Instant): Instant {
  return getRecentlyEndedSession(log.sessions, now)?.end ?? truncateToMinute(now);
}

/**
 * The likely time awake after `wake`. Sessions that start from `wake` on have no effect. The
 * adaptive model looks at the time of day of `shiftedWake`.
 */
export function estimateWakeWindow(
  log: SleepLog,
  wake: Instant,
  model: RecommendationModel,
  shiftedWake: Instant = wake + getCurrentShiftMs(log.sessions, wake),
): WakeWindowEstimate {
  const baseline = getBaseline(getAdjustedAge(log.baby, wake).months);
  const samples = getNapSamples(log.sessions, wake);

  if (model === 'adaptive') {
    const wakeWindows = samples.filter(isWakeWindow);
    const priorMin = getMidpointMin(computeUnclampedRange(wakeWindows, baseline, wake));
    const range = computeAdaptiveRange(wakeWindows, priorMin, shiftedWake);
    const sampleCount = wakeWindows.length;
    if (range) return { model, range: roundRange(range), baseline, sampleCount, isClamped: false };
  }

  const range = computeUnclampedRange(samples, baseline, wake);
  const bounds = getClampBounds(baseline);
  return {
    model: 'standard',
    range: roundRange(shiftIntoBounds(range, bounds)),
    baseline,
    sampleCount: samples.length,
    isClamped: range.lowMin < bounds.lowMin || range.highMin > bounds.highMin,
  };
}

/** The likely time awake before the first nap, as seen from a night waking at `lastWake`. */
export function estimateMorningRange(log: SleepLog, lastWake: Instant): DurationRange {
  const morningMinute = getMedian(
    getNapSamples(log.sessions, lastWake)
      .filter(({ previous }) => previous.kind === 'night')
      .map(({ previous }) => getMinuteOfDay(shiftSession(previous).end)),
  );
  const morningWake = setMinuteOfDay(lastWake, morningMinute ?? MORNING_START_MINUTE);
  return estimateWakeWindow(log, lastWake, log.baby.recommendationModel, morningWake).range;
}

/** The next nap window, from the baby's chosen model, for a wake at `referenceTime`. */
export const computeRecommendation = memoizeByLog((log, referenceTime): Recommendation => {
  const estimate = estimateWakeWindow(log, referenceTime, log.baby.recommendationModel);
  const window = createWindow(referenceTime, estimate.range);
  return {
    ...estimate,
    babyId: log.baby.id,
    computedAt: referenceTime,
    windowStart: window.start,
    windowEnd: window.end,
    centerMin: Math.round(getMidpointMin(estimate.range)),
    halfWidthMin: Math.round(getWidthMin(estimate.range) / 2),
  };
});
