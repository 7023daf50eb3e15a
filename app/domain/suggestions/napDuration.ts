import type { DurationRange } from '../baseline';
import { getDurationMin } from '../intervals';
import type { ClosedSession, SleepSession } from '../records';
import { roundToStep } from '../statistics';
import { getMinutesBetween, type Instant } from '../time';
import { shiftSession } from '../travel';
import { MIN_WAKE_WINDOW_MIN } from './adaptiveModel';
import { getCurrentShiftMs, getRecentSessions } from './history';
import { memoizeByLog } from './memoizeByLog';
import { getSimilarityWeight, getTimeOfDayDistanceMin, TIME_OF_DAY_SIGMA_MIN } from './similarity';
import { getWeightedQuantile, type WeightedValue } from './weightedStatistics';

const MIN_NEARBY_NAP_COUNT = 3;
const NEARBY_DISTANCE_MIN = 2 * TIME_OF_DAY_SIGMA_MIN;

/** Estimates are rounded to this step, so that they do not read as exact. */
export const ESTIMATE_STEP_MIN = 5;

/** The naps among `sessions`. A nap that resumes within 20 minutes is joined to its first part. */
export function getWholeNaps(sessions: readonly ClosedSession[]): ClosedSession[] {
  const naps: ClosedSession[] = [];
  for (const nap of sessions.filter(({ kind }) => kind === 'nap')) {
    const previous = naps.at(-1);
    if (previous && getMinutesBetween(previous.end, nap.start) < MIN_WAKE_WINDOW_MIN) {
      previous.end = Math.max(previous.end, nap.end);
    } else {
      naps.push({ ...nap });
    }
  }
  return naps;
}

/** The whole naps of the 14 days before `referenceTime`, at the times of day they were logged. */
export function getRecentNaps(
  sessions: readonly SleepSession[],
  referenceTime: Instant,
): ClosedSession[] {
  return getWholeNaps(getRecentSessions(sessions, referenceTime)).map(shiftSession);
}

function weighDurations(naps: readonly ClosedSession[], start: Instant): WeightedValue[] {
  return naps.map((nap) => ({
    value: getDurationMin(nap),
    weight: getSimilarityWeight(nap.start, start),
  }));
}

/** The duration that `fraction` of `naps` at about the time of `start` do not exceed. */
export function estimateNapMin(
  naps: readonly ClosedSession[],
  start: Instant,
  fraction: number,
): number {
  const durationMin = getWeightedQuantile(weighDurations(naps, start), fraction);
  return Math.max(ESTIMATE_STEP_MIN, roundToStep(durationMin, ESTIMATE_STEP_MIN));
}

/** The middle half of the naps at about the time of `start`. Null when there are too few. */
export const computeUsualNapDuration = memoizeByLog((log, start): DurationRange | null => {
  const shiftedStart = start + getCurrentShiftMs(log.sessions, start);
  const naps = getRecentNaps(log.sessions, start).filter(
    (nap) => getTimeOfDayDistanceMin(nap.start, shiftedStart) <= NEARBY_DISTANCE_MIN,
  );
  if (naps.length < MIN_NEARBY_NAP_COUNT) return null;
  return {
    lowMin: estimateNapMin(naps, shiftedStart, 0.25),
    highMin: estimateNapMin(naps, shiftedStart, 0.75),
  };
});
