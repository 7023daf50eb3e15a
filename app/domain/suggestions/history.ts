import type { Interval } from '../intervals';
import { getClosedSessionsOverlapping, getFeedsIn, getSessionsStartingIn } from '../logQueries';
import { type ClosedSession, type Feed, isClosedSession, type SleepSession } from '../records';
import { addMinutes, DAY_MS, getMinutesBetween, type Instant } from '../time';
import { getTravelShiftMs } from '../travel';

export const HISTORY_DAYS = 14;

/** A longer gap between sessions is read as unlogged sleep, not as time awake. */
export const MAX_GAP_MIN = 8 * 60;

/** A record from a partner's fast clock counts as current when it is at most this far ahead. */
const MAX_CLOCK_SKEW_MIN = 60;

/** The time awake from the end of `previous` to the start of `next`. */
export interface WakeGap {
  previous: ClosedSession;
  next: ClosedSession;
  gapMin: number;
}

export function getHistoryPeriod(referenceTime: Instant): Interval {
  return { start: referenceTime - HISTORY_DAYS * DAY_MS, end: referenceTime };
}

/** When two phones logged overlapping sessions, the wake is the later end. */
function selectLaterEnd(first: ClosedSession | null, second: ClosedSession): ClosedSession {
  return first && first.end > second.end ? first : second;
}

/** The closed sessions that started in the 14 days before `referenceTime`. */
export function getRecentSessions(
  sessions: readonly SleepSession[],
  referenceTime: Instant,
): ClosedSession[] {
  return getSessionsStartingIn(sessions, getHistoryPeriod(referenceTime)).filter(isClosedSession);
}

/** The gaps of 0 to `MAX_GAP_MIN` that end in `period`. */
export function getGapsIn(sessions: readonly SleepSession[], period: Interval): WakeGap[] {
  const searchPeriod = { start: period.start - DAY_MS, end: period.end };
  const gaps: WakeGap[] = [];
  let previous: ClosedSession | null = null;
  for (const next of getClosedSessionsOverlapping(sessions, searchPeriod)) {
    if (previous && next.start >= period.start) {
      gaps.push({ previous, next, gapMin: getMinutesBetween(previous.end, next.start) });
    }
    previous = selectLaterEnd(previous, next);
  }
  return gaps.filter(({ gapMin }) => gapMin >= 0 && gapMin <= MAX_GAP_MIN);
}

/** The session that ended last, or null when none has ended after `since`. */
export function getLastEndedSession(
  sessions: readonly SleepSession[],
  since: Instant,
  now: Instant,
): ClosedSession | null {
  const period = { start: since, end: addMinutes(now, MAX_CLOCK_SKEW_MIN) };
  return getClosedSessionsOverlapping(sessions, period)
    .filter((session) => session.end <= period.end)
    .reduce<ClosedSession | null>(selectLaterEnd, null);
}

/** The session that ended last, or null when none has ended in the last 8 hours. */
export function getRecentlyEndedSession(
  sessions: readonly SleepSession[],
  now: Instant,
): ClosedSession | null {
  return getLastEndedSession(sessions, addMinutes(now, -MAX_GAP_MIN), now);
}

/**
 * The travel shift of the session that began last in the 24 hours up to `instant`. Adding it gives
 * the time of day where the baby is, so a partner in another time zone gets the same suggestions.
 */
export function getCurrentShiftMs(sessions: readonly SleepSession[], instant: Instant): number {
  const period = { start: instant - DAY_MS, end: instant + 1 };
  const latest = getSessionsStartingIn(sessions, period).at(-1);
  return latest ? getTravelShiftMs(latest.start, latest.utcOffsetMin) : 0;
}

/** The latest feed, or null when there is none from `since` on. */
export function getLastFeed(feeds: readonly Feed[], since: Instant, now: Instant): Feed | null {
  const period = { start: since, end: addMinutes(now, MAX_CLOCK_SKEW_MIN) };
  return getFeedsIn(feeds, period).at(-1) ?? null;
}
