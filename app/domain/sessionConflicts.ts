import { getClosedSessionsOverlapping, getSessionsStartingIn } from './logQueries';
import type { BabyLog, SleepKind, SleepSession } from './records';
import { getMinutesBetween } from './time';
import type { SessionFields } from './validation/validateSession';

// Two phones can log the same sleep. Sync keeps both records, and these rules interpret them.

const DUPLICATE_START_TOLERANCE_MIN = 30;
const END_CHANGE_TOLERANCE_MIN = 15;

/** An imported row may have no kind yet. */
type MergeableSession = Omit<SessionFields, 'kind'> & { kind: SleepKind | null };

/** The open sessions that are read as the first one. `openSessions` must ascend by `start`. */
export function getDuplicateOpenSessions(openSessions: readonly SleepSession[]): SleepSession[] {
  const [earliest, ...others] = openSessions;
  if (!earliest) return [];
  return others.filter(
    ({ start }) => getMinutesBetween(earliest.start, start) <= DUPLICATE_START_TOLERANCE_MIN,
  );
}

/** The other sessions that share time with the open one, earliest first. */
export function getSessionsOverlappingOpenSession({
  sessions,
  openSession,
}: Pick<BabyLog, 'sessions' | 'openSession'>): SleepSession[] {
  if (!openSession) return [];
  const { id, start } = openSession;
  return [
    ...getClosedSessionsOverlapping(sessions, { start, end: start }),
    ...getSessionsStartingIn(sessions, { start, end: Infinity }),
  ].filter((session) => session.id !== id);
}

/**
 * One sleep from two records of it: the earlier start and its kind, the later known end and its
 * mood. The result is open only if both are.
 */
export function mergeSessionFields<T extends MergeableSession>(
  earlier: T,
  later: T,
): Pick<T, keyof SessionFields> {
  const isLaterEndingLast = (later.end ?? -Infinity) > (earlier.end ?? -Infinity);
  const [endingFirst, endingLast] = isLaterEndingLast ? [earlier, later] : [later, earlier];
  return {
    kind: earlier.kind,
    start: earlier.start,
    end: endingLast.end,
    ease: earlier.ease ?? later.ease,
    mood: endingLast.mood ?? endingFirst.mood,
  };
}

/** Whether `incoming` reopens the closed session `local`, or moves its end by over 15 minutes. */
export function isEndConflict(local: SleepSession, incoming: SleepSession): boolean {
  if (local.end === null || local.deleted || incoming.deleted) return false;
  return (
    incoming.end === null ||
    Math.abs(getMinutesBetween(local.end, incoming.end)) > END_CHANGE_TOLERANCE_MIN
  );
}
