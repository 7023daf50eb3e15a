import type { Interval } from './intervals';
import {
  type ClosedSession,
  type Feed,
  isClosedSession,
  MAX_SESSION_DURATION_MIN,
  type SleepSession,
} from './records';
import { addMinutes, type Instant } from './time';

// Every function here takes records in the ascending order of a BabyLog and uses binary search,
// so its cost follows the size of the result and not the length of the history.

/** The index of the first record at or after `instant`. */
function findLowerBound<T>(
  records: readonly T[],
  getInstant: (record: T) => Instant,
  instant: Instant,
): number {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getInstant(records[middle] as T) < instant) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function sliceByInstant<T>(
  records: readonly T[],
  getInstant: (record: T) => Instant,
  period: Interval,
): T[] {
  return records.slice(
    findLowerBound(records, getInstant, period.start),
    findLowerBound(records, getInstant, period.end),
  );
}

export function getFeedsIn(feeds: readonly Feed[], period: Interval): Feed[] {
  return sliceByInstant(feeds, (feed) => feed.time, period);
}

export function getSessionsStartingIn(
  sessions: readonly SleepSession[],
  period: Interval,
): SleepSession[] {
  return sliceByInstant(sessions, (session) => session.start, period);
}

export function getClosedSessionsOverlapping(
  sessions: readonly SleepSession[],
  period: Interval,
): ClosedSession[] {
  const earliestStart = addMinutes(period.start, -MAX_SESSION_DURATION_MIN);
  return getSessionsStartingIn(sessions, { start: earliestStart, end: period.end })
    .filter(isClosedSession)
    .filter((session) => session.end > period.start);
}

/** An open session runs until `now`, or is empty if a partner's fast clock started it later. */
export function getSessionInterval(session: SleepSession, now: Instant): Interval {
  return { start: session.start, end: session.end ?? Math.max(now, session.start) };
}
