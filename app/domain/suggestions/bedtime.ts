import { getAdjustedAge } from '../age';
import { type DurationRange, getBaseline } from '../baseline';
import type { ClosedSession, SleepSession } from '../records';
import { getMedian } from '../statistics';
import { getDayStart, getMinuteOfDay, type Instant } from '../time';
import { shiftSession } from '../travel';
import { getGapsIn, getHistoryPeriod, getRecentSessions } from './history';
import { memoizeByLog } from './memoizeByLog';
import { getRecencyWeight } from './samples';
import { computeHalfWidthMin, getClampBounds, STANDARD_HALF_LIFE_DAYS } from './standardModel';
import { EVENING_START_MINUTE, NOON_MINUTE } from '../timesOfDay';
import { getWeightedMean } from './weightedStatistics';
import { FLOAT_TOLERANCE, roundRange } from './window';

/** Before this adjusted age, days vary too much for a bedtime or a forecast. */
export const MIN_PATTERN_AGE_MONTHS = 3;

const MIN_EVENING_COUNT = 3;

/** A sleep that is due at most this long before the mean bedtime is the night, not a nap. */
export const BEDTIME_TOLERANCE_MIN = 90;

export interface BedtimePattern {
  meanBedtimeMinuteOfDay: number;
  /** The median time awake between the last nap and the night. */
  preBedtimeGapMin: number;
  /** The least time awake before the window opens. */
  minGapMin: number;
  halfWidthMin: number;
  eveningCount: number;
}

/** For each recent date, the first night session that started between 17:00 and 24:00. */
function getFirstNights(
  sessions: readonly SleepSession[],
  referenceTime: Instant,
): ClosedSession[] {
  const nightsByDay = new Map<Instant, ClosedSession>();
  for (const session of getRecentSessions(sessions, referenceTime)) {
    if (session.kind !== 'night') continue;
    const { start } = shiftSession(session);
    const day = getDayStart(start);
    if (getMinuteOfDay(start) >= EVENING_START_MINUTE && !nightsByDay.has(day)) {
      nightsByDay.set(day, session);
    }
  }
  return [...nightsByDay.values()];
}

/** Null until the baby is old enough and enough recent evenings are logged. */
export const computeBedtimePattern = memoizeByLog((log, referenceTime): BedtimePattern | null => {
  const ageMonths = getAdjustedAge(log.baby, referenceTime).months;
  if (ageMonths < MIN_PATTERN_AGE_MONTHS) return null;

  const firstNights = getFirstNights(log.sessions, referenceTime);
  const evenings = getGapsIn(log.sessions, getHistoryPeriod(referenceTime)).filter(
    ({ previous, next }) => previous.kind === 'nap' && firstNights.includes(next),
  );
  const preBedtimeGapMin = getMedian(evenings.map(({ gapMin }) => gapMin));
  if (preBedtimeGapMin === null || evenings.length < MIN_EVENING_COUNT) return null;

  const bedtimes = evenings.map(({ next }) => ({
    value: getMinuteOfDay(shiftSession(next).start),
    weight: getRecencyWeight(next.start, referenceTime, STANDARD_HALF_LIFE_DAYS),
  }));
  return {
    meanBedtimeMinuteOfDay: getWeightedMean(bedtimes),
    preBedtimeGapMin,
    minGapMin: getClampBounds(getBaseline(ageMonths)).lowMin,
    halfWidthMin: computeHalfWidthMin(bedtimes),
    eveningCount: evenings.length,
  };
});

/** The bedtime window in whole minutes after `napEnd`, or null when another nap comes first. */
export function getBedtimeRange(pattern: BedtimePattern, napEnd: Instant): DurationRange | null {
  const { meanBedtimeMinuteOfDay, preBedtimeGapMin, minGapMin, halfWidthMin } = pattern;
  const wakeMinuteOfDay = getMinuteOfDay(napEnd);
  if (wakeMinuteOfDay < NOON_MINUTE) return null;

  const untilMeanBedtimeMin = meanBedtimeMinuteOfDay - wakeMinuteOfDay;
  const earlyByMin = untilMeanBedtimeMin - preBedtimeGapMin;
  if (earlyByMin > BEDTIME_TOLERANCE_MIN + FLOAT_TOLERANCE) return null;

  const centerMin = (preBedtimeGapMin + untilMeanBedtimeMin) / 2;
  const lowMin = Math.max(centerMin - halfWidthMin, minGapMin);
  return roundRange({ lowMin, highMin: lowMin + 2 * halfWidthMin });
}
