import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Interval } from '../intervals';
import type { BabyLog } from '../records';
import { getSuggestedWindow } from '../suggestions/guidanceQueries';
import { getGuidanceState } from '../suggestions/guidanceState';
import { addCalendarDays, getDayStart, type Instant } from '../time';
import { shiftFeed, shiftSession } from '../travel';
import { computeTimelineDay, hasRecords, type TimelineDay } from './timelineDay';

const DAYS_PER_WEEK = 7;

export interface TimelineWeek {
  /** An instant on the earliest day. */
  firstDay: Instant;
  /** An instant on the latest day. */
  lastDay: Instant;
  /** Latest first. */
  days: TimelineDay[];
}

/** Today, or tomorrow if a record that was logged further east already falls on it. */
export function getLatestDay(log: BabyLog, now: Instant): Instant {
  const today = getDayStart(now);
  const tomorrow = addCalendarDays(today, 1);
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
  const lastDay = addCalendarDays(getLatestDay(log, now), -weekIndex * DAYS_PER_WEEK);
  const firstDay = addCalendarDays(lastDay, 1 - DAYS_PER_WEEK);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    computeTimelineDay(log, addCalendarDays(lastDay, -index), now),
  );
  return { firstDay, lastDay, days };
}

/** The window that Home shows at `now`. No session has stored it yet. */
export function getCurrentWindow(log: BabyLog, now: Instant): Interval | null {
  const state = getGuidanceState(log, now);
  return getSuggestedWindow(state, state.defaultKind);
}
