import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_DAY = 24 * 60;

export function addMinutes(instant: Instant, minutes: number): Instant {
  return instant + minutes * MINUTE_MS;
}

/** Elapsed minutes, with their fraction. Negative when `end` precedes `start`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return (end - start) / MINUTE_MS;
}

export function truncateToSecond(instant: Instant): Instant {
  return Math.floor(instant / SECOND_MS) * SECOND_MS;
}

export function truncateToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** The device's local midnight at or before `instant`. */
export function getDayStart(instant: Instant): Instant {
  return startOfDay(instant).getTime();
}

/** Keeps the local time of day, so a step across a clock change lasts 23 or 25 hours. */
export function addCalendarDays(instant: Instant, dayCount: number): Instant {
  return addDays(instant, dayCount).getTime();
}

/** The start of the day that lies `dayCount` days after the day of `instant`. */
export function offsetDay(instant: Instant, dayCount: number): Instant {
  return getDayStart(addCalendarDays(instant, dayCount));
}

/** The local wall-clock time in whole minutes, from 0 to 1439. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** The instant on the same local date as `instant` at which the clock shows `minuteOfDay`. */
export function setMinuteOfDay(instant: Instant, minuteOfDay: number): Instant {
  return new Date(instant).setHours(0, minuteOfDay, 0, 0);
}

/** The first instant after `instant` at which the clock shows `minuteOfDay`. */
export function getNextTimeOfDay(instant: Instant, minuteOfDay: number): Instant {
  const sameDay = setMinuteOfDay(instant, minuteOfDay);
  return sameDay > instant ? sameDay : setMinuteOfDay(addCalendarDays(instant, 1), minuteOfDay);
}

export function toCalendarDate(instant: Instant): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** The device's local midnight on `date`. */
export function parseCalendarDate(date: CalendarDate): Instant {
  return parseISO(date).getTime();
}

/** The device's offset at `instant`, in minutes east of UTC. */
export function getUtcOffsetMin(instant: Instant): number {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}
