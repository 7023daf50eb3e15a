import { compareByStart } from '../intervals';
import { type ClosedSession, isClosedSession } from '../records';
import { mergeSessionFields } from '../sessionConflicts';
import type { TimelineDay } from './timelineDay';

/** Two closed sessions that share time, as when two phones logged the same sleep. */
export interface SessionOverlap {
  earlier: ClosedSession;
  later: ClosedSession;
}

/** The overlaps among the sessions that `days` show, earliest first. */
export function findOverlaps(days: readonly TimelineDay[]): SessionOverlap[] {
  const sessions = [...new Set(days.flatMap(({ blocks }) => blocks.map(({ session }) => session)))]
    .filter(isClosedSession)
    .sort(compareByStart);

  const overlaps: SessionOverlap[] = [];
  let lastEnding: ClosedSession | null = null;
  for (const session of sessions) {
    if (lastEnding && session.start < lastEnding.end) {
      overlaps.push({ earlier: lastEnding, later: session });
    }
    if (!lastEnding || session.end > lastEnding.end) lastEnding = session;
  }
  return overlaps;
}

/** The session that merging would leave. It may be longer than a session can be. */
export function getMergedSession({ earlier, later }: SessionOverlap): ClosedSession {
  return { ...earlier, ...mergeSessionFields(earlier, later) };
}
