import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Interval } from '../intervals';
import type { BabyLog } from '../records';
import { getSuggestedWindow } from '../suggestions/guidanceQueries';
import { getGuidanceState } from '../suggestions/guidanceState';
import { type DayRange, getDaysEndingOn, listDays } from '../summaries/dayRange';
import { DAYS_PER_WEEK, getDayStart, type Instant, offsetDay } from '../time';
import { shiftFeed, shiftSession } from '../travel';
import { computeTimelineDay, hasRecords, type TimelineDay } from './timelineDay';

export interface TimelineWeek extends DayRange {
  /** Latest first. */
  days: TimelineDay[];
}

/** Today, or tomorrow if a record that was logged further east already falls on it. */
export function getLatestDay(log: BabyLog, now: Instant): Instant {
  const today = getDayStart(now);
  const tomorrow = offsetDay(today, 1);
  return hasRecords(computeTimelineDay(log, tomorrow, now)) ? tomorrow : today;
}

export function hasRecordsBeforeDay({ sessions, feeds }: BabyLog, day: Instant): boolean {
  const firstTimes = [
    sessions[0] && shiftSession(sessions[0]).start,
    feeds[0] && shiftFeed(feeds[0]).time,
  ];
  return firstTimes.some((time) => time !== undefined && differenceInCalendarDays(day, time) > 0);
}

/** The `weekIndex` of the week that shows `day`. */
export function getWeekIndex(log: BabyLog, day: Instant, now: Instant): number {
  const ageDays = differenceInCalendarDays(getLatestDay(log, now), day);
  return Math.max(0, Math.floor(ageDays / DAYS_PER_WEEK));
}

/** Seven days. A `weekIndex` of 0 gives the latest ones, 1 the seven before them, and so on. */
export function computeTimelineWeek(log: BabyLog, weekIndex: number, now: Instant): TimelineWeek {
  const lastDay = offsetDay(getLatestDay(log, now), -weekIndex * DAYS_PER_WEEK);
  const range = getDaysEndingOn(lastDay, DAYS_PER_WEEK);
  const days = listDays(range).map((day) => computeTimelineDay(log, day, now));
  return { ...range, days: days.reverse() };
}

/** The window that Home shows at `now`. No session has stored it yet. */
export function getCurrentWindow(log: BabyLog, now: Instant): Interval | null {
  const state = getGuidanceState(log, now);
  return getSuggestedWindow(state, state.defaultKind);
}
