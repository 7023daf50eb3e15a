import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Interval } from '../intervals';
import {
  DAY_MS,
  getDayStart,
  getMinuteOfDay,
  type Instant,
  MINUTES_PER_DAY,
  offsetDay,
} from '../time';

/** Covers a travel shift of 26 hours, a night's hours after midnight, and the adjacent sessions. */
const SEARCH_MARGIN_MS = 3 * DAY_MS;

/** Consecutive calendar days. Each is given by its local midnight, and both are included. */
export interface DayRange {
  firstDay: Instant;
  lastDay: Instant;
}

/** The `dayCount` days that end on the day of `instant`. */
export function getDaysEndingOn(instant: Instant, dayCount: number): DayRange {
  return { firstDay: offsetDay(instant, 1 - dayCount), lastDay: getDayStart(instant) };
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return differenceInCalendarDays(lastDay, firstDay) + 1;
}

export function listDays(range: DayRange): Instant[] {
  return Array.from({ length: countDays(range) }, (_, index) => offsetDay(range.firstDay, index));
}

/** The instants at which a record can start and still affect a day of `range`. */
export function getSearchPeriod({ firstDay, lastDay }: DayRange): Interval {
  return { start: firstDay - SEARCH_MARGIN_MS, end: lastDay + DAY_MS + SEARCH_MARGIN_MS };
}

/** The minutes from `dayStart` to `instant` as a clock shows them: 1800 is 06:00 on the next day. */
export function getWallClockMinute(dayStart: Instant, instant: Instant): number {
  const dayOffset = Math.round((getDayStart(instant) - dayStart) / DAY_MS);
  return dayOffset * MINUTES_PER_DAY + getMinuteOfDay(instant);
}
