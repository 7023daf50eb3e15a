import type { SleepSession } from '../records';
import { DAY_MS, type Instant } from '../time';
import { getGapsIn, getHistoryPeriod, type WakeGap } from './history';

/** The baseline counts as this many samples when it is blended with observed gaps. */
const PRIOR_SAMPLE_COUNT = 5;

/** The recent gaps that ended in a nap. */
export function getNapSamples(
  sessions: readonly SleepSession[],
  referenceTime: Instant,
): WakeGap[] {
  return getGapsIn(sessions, getHistoryPeriod(referenceTime)).filter(
    ({ next, gapMin }) => next.kind === 'nap' && gapMin > 0,
  );
}

export function getRecencyWeight(
  time: Instant,
  referenceTime: Instant,
  halfLifeDays: number,
): number {
  const ageDays = (referenceTime - time) / DAY_MS;
  return 0.5 ** (ageDays / halfLifeDays);
}

/** Weighs a gap by the mood at its start and the ease of falling asleep at its end. */
export function getRatingWeight({ previous, next }: WakeGap): number {
  if (next.ease === 'hard') return 0.4;
  if (next.ease === 'effort' || previous.mood === 'fussy') return 0.7;
  if (next.ease === 'easy' && previous.mood === 'calm') return 1;
  return 0.8;
}

/** Moves from `prior` towards `observed` as `sampleCount` grows. */
export function blendWithPrior(observed: number, prior: number, sampleCount: number): number {
  return prior + ((observed - prior) * sampleCount) / (sampleCount + PRIOR_SAMPLE_COUNT);
}
