import { getMinuteOfDay, type Instant, offsetDay } from './time';

// Wall-clock times, in minutes after midnight.

/** The earliest wake that may be the start of the day. */
export const EARLY_WAKE_MINUTE = 4 * 60 + 30;

/** A night waking lasts at least until this time. */
export const MORNING_START_MINUTE = 6 * 60;

/** The latest wake that may be followed by more night sleep. */
export const LATEST_NIGHT_WAKE_MINUTE = 6 * 60 + 30;

export const NOON_MINUTE = 12 * 60;

/** The earliest bedtime, and the earliest night waking. */
export const EVENING_START_MINUTE = 17 * 60;

/** Without a bedtime window, a new session defaults to a night between these two times. */
export const DEFAULT_NIGHT_START_MINUTE = 19 * 60;
export const DEFAULT_NIGHT_END_MINUTE = 5 * 60;

/** The start of the date that the night at `instant` belongs to: before 12:00, the previous one. */
export function getNightDay(instant: Instant): Instant {
  return offsetDay(instant, getMinuteOfDay(instant) < NOON_MINUTE ? -1 : 0);
}
