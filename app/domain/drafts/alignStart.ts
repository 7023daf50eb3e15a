import { getClosedSessionsOverlapping } from '../logQueries';
import type { SleepSession } from '../records';
import { type Instant, truncateToMinute } from '../time';

/**
 * Pickers have no seconds, so a start of 10:00 would overlap a session that ended at 10:00:30.
 * Returns that end, so that the two sessions touch, or `start` when there is no such session.
 */
export function alignStart(sessions: readonly SleepSession[], start: Instant): Instant {
  const previous = getClosedSessionsOverlapping(sessions, { start, end: start }).find(
    ({ end }) => truncateToMinute(end) === start,
  );
  return previous?.end ?? start;
}
