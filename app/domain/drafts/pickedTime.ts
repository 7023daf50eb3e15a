import {
  addCalendarDays,
  getDayStart,
  getMinuteOfDay,
  getNextTimeOfDay,
  HOUR_MS,
  type Instant,
} from '../time';

/** A time this close to the wrong side of its limit is read as a mistake, not as another day. */
const MISTAKE_TOLERANCE_MS = 4 * HOUR_MS;

/** The result of a picker: the travel-shifted time that was shown, with one part replaced. */
export interface PickedTime {
  part: 'date' | 'time';
  value: Instant;
}

/** Whether a picker was confirmed as it opened, which must not drop the seconds of `shown`. */
export function isUnchanged({ value }: PickedTime, shown: Instant): boolean {
  return (
    getDayStart(value) === getDayStart(shown) && getMinuteOfDay(value) === getMinuteOfDay(shown)
  );
}

/** Moves `time` to the date on which its time of day first follows `limit`. */
export function inferDateAfter(time: Instant, limit: Instant): Instant {
  return getNextTimeOfDay(limit - MISTAKE_TOLERANCE_MS, getMinuteOfDay(time));
}

/** Moves `time` to the date on which its time of day last precedes `limit`. */
export function inferDateBefore(time: Instant, limit: Instant): Instant {
  return getNextTimeOfDay(addCalendarDays(limit + MISTAKE_TOLERANCE_MS, -1), getMinuteOfDay(time));
}
