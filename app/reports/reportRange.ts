import type { BabyLog } from '@/app/domain/records';
import { getSessionDay } from '@/app/domain/summaries/datedSessions';
import { type DayRange, getDaysEndingOn } from '@/app/domain/summaries/dayRange';
import { getDayStart, type Instant } from '@/app/domain/time';
import { shiftFeed } from '@/app/domain/travel';

/** A number of days that end today, the whole history, or custom dates. */
export type RangeChoice = number | 'all' | DayRange;

export const DEFAULT_RANGE_CHOICE: RangeChoice = 14;

/** From the day of the first session or feed to the day of `until`. */
function getHistoryRange({ sessions, feeds }: BabyLog, until: Instant): DayRange {
  const lastDay = getDayStart(until);
  const firstSessionDay = sessions[0] ? getSessionDay(sessions[0]) : lastDay;
  const firstFeedDay = feeds[0] ? getDayStart(shiftFeed(feeds[0]).time) : lastDay;
  return { firstDay: Math.min(firstSessionDay, firstFeedDay, lastDay), lastDay };
}

/** `range` without the days before logging began. */
export function trimToHistory(range: DayRange, log: BabyLog): DayRange {
  const { firstDay } = getHistoryRange(log, range.lastDay);
  return { ...range, firstDay: Math.max(firstDay, range.firstDay) };
}

export function resolveRangeChoice(choice: RangeChoice, log: BabyLog, now: Instant): DayRange {
  if (choice === 'all') return getHistoryRange(log, now);
  return typeof choice === 'number' ? getDaysEndingOn(now, choice) : choice;
}

/** Moves one edge of `range` to the day of `instant`. The other edge follows if it would be crossed. */
export function moveRangeEdge(range: DayRange, edge: keyof DayRange, instant: Instant): DayRange {
  const day = getDayStart(instant);
  return edge === 'firstDay'
    ? { firstDay: day, lastDay: Math.max(day, range.lastDay) }
    : { firstDay: Math.min(day, range.firstDay), lastDay: day };
}
