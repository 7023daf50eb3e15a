import { getDurationMin } from './intervals';
import { MAX_SESSION_DURATION_MIN, type SleepSession } from './records';
import { getMedian } from './statistics';
import { getRecentSessions } from './suggestions/history';
import { addMinutes, getMinutesBetween, type Instant, truncateToSecond } from './time';

const LONG_NAP_MIN = 4 * 60;

/** Whether Home asks the user to confirm or fix the end of `openSession`. */
export function isOpenBeyondLimit(openSession: SleepSession, now: Instant): boolean {
  return getMinutesBetween(openSession.start, now) > MAX_SESSION_DURATION_MIN;
}

/** Whether Home shows "Still asleep?" for `openSession`. */
export function isLongOpenNap(openSession: SleepSession, now: Instant): boolean {
  return openSession.kind === 'nap' && getMinutesBetween(openSession.start, now) > LONG_NAP_MIN;
}

/**
 * The start of `openSession` plus the median duration of its kind over the 14 days before it.
 * Null when those days hold no such session.
 */
export function getProposedEnd(
  sessions: readonly SleepSession[],
  openSession: SleepSession,
): Instant | null {
  const medianMin = getMedian(
    getRecentSessions(sessions, openSession.start)
      .filter((session) => session.kind === openSession.kind)
      .map(getDurationMin),
  );
  return medianMin === null ? null : truncateToSecond(addMinutes(openSession.start, medianMin));
}
