import { getMedian, roundToStep } from '../statistics';
import { type Instant, setMinuteOfDay } from '../time';
import { getWallClockMinute } from './dayRange';
import type { NightSummary } from './daySummary';

/** The fewest nights that can have a usual time. */
export const MIN_NIGHT_COUNT = 3;
const ROUNDING_STEP_MIN = 5;

/** A time is usual when this share of the nights lies within `MAX_DEVIATION_MIN` of it. */
const MIN_AGREEING_SHARE = 2 / 3;
const MAX_DEVIATION_MIN = 45;

/** A date on which no time zone changes its clock, so that every time of day exists. */
const REFERENCE_DAY = Date.UTC(2025, 0, 15);

/** An instant at which the clock shows `minuteOfDay`. Its date has no meaning. */
export function createTimeOfDay(minuteOfDay: number): Instant {
  return setMinuteOfDay(REFERENCE_DAY, minuteOfDay);
}

/**
 * The median time of day at which `nights` started or ended, to 5 minutes. Null when the nights
 * are too few, or too far apart to have a usual time.
 */
export function getUsualTime(
  nights: readonly NightSummary[],
  edge: 'start' | 'end',
): Instant | null {
  const minutes = nights.map((night) => getWallClockMinute(night.dayStart, night[edge]));
  const median = getMedian(minutes);
  if (median === null || nights.length < MIN_NIGHT_COUNT) return null;

  const agreeing = minutes.filter((minute) => Math.abs(minute - median) <= MAX_DEVIATION_MIN);
  if (agreeing.length / nights.length < MIN_AGREEING_SHARE) return null;
  return createTimeOfDay(roundToStep(median, ROUNDING_STEP_MIN));
}
