import { getClosedSessionsOverlapping, getFeedsIn, getSessionsStartingIn } from '../logQueries';
import { type ClosedSession, type Feed, isClosedSession, type SleepSession } from '../records';
import { addMinutes, DAY_MS, getMinutesBetween, type Instant } from '../time';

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

function getHistoryStart(referenceTime: Instant): Instant {
  return referenceTime - HISTORY_DAYS * DAY_MS;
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
  const period = { start: getHistoryStart(referenceTime), end: referenceTime };
  return getSessionsStartingIn(sessions, period).filter(isClosedSession);
}

/** The gaps of 0 to `MAX_GAP_MIN` that ended in the 14 days before `referenceTime`. */
export function getRecentGaps(
  sessions: readonly SleepSession[],
  referenceTime: Instant,
): WakeGap[] {
  const historyStart = getHistoryStart(referenceTime);
  const period = { start: historyStart - DAY_MS, end: referenceTime };
  const gaps: WakeGap[] = [];
  let previous: ClosedSession | null = null;
  for (const next of getClosedSessionsOverlapping(sessions, period)) {
    if (previous && next.start >= historyStart) {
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

/** The latest feed, or null when there is none from `since` on. */
export function getLastFeed(feeds: readonly Feed[], since: Instant, now: Instant): Feed | null {
  const period = { start: since, end: addMinutes(now, MAX_CLOCK_SKEW_MIN) };
  return getFeedsIn(feeds, period).at(-1) ?? null;
}
