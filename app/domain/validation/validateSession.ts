import { hasOverlap, type Interval } from '../intervals';
import { getClosedSessionsOverlapping } from '../logQueries';
import { type BabyLog, MAX_SESSION_DURATION_MIN, type SleepSession } from '../records';
import { getMinutesBetween, type Instant } from '../time';
import { collectErrors, type InstantError, validateInstant } from './common';

export type SessionTimes = Pick<SleepSession, 'start' | 'end'>;

/** What a parent enters for a session. */
export type SessionFields = Pick<SleepSession, 'kind' | 'start' | 'end' | 'ease' | 'mood'>;

export interface SessionErrors {
  start?: InstantError;
  end?: InstantError | 'notAfterStart' | 'tooLong';
  /** The other session. Reported only when `start` and `end` are valid by themselves. */
  overlap?: SleepSession;
}

interface SessionContext {
  log: Pick<BabyLog, 'sessions' | 'openSession'>;
  now: Instant;
  /** The saved version of the session being edited. */
  previous?: SleepSession;
}

function validateEnd(
  { start, end }: SessionTimes,
  now: Instant,
  previousEnd?: Instant | null,
): SessionErrors['end'] {
  if (end === null) return undefined;
  if (end <= start) return 'notAfterStart';
  if (getMinutesBetween(start, end) > MAX_SESSION_DURATION_MIN) return 'tooLong';
  return validateInstant(end, now, previousEnd);
}

/** The rules that involve no other session. Null when valid. */
export function validateSessionTimes(
  times: SessionTimes,
  { now, previous }: Omit<SessionContext, 'log'>,
): SessionErrors | null {
  return collectErrors<SessionErrors>({
    start: validateInstant(times.start, now, previous?.start),
    end: validateEnd(times, now, previous?.end),
  });
}

/** An open session occupies all time from its start. */
function getOccupiedInterval({ start, end }: SessionTimes): Interval {
  return { start, end: end ?? Infinity };
}

/** The sessions of `log` that share time with `times`. */
function getOverlappingSessions(
  times: SessionTimes,
  { sessions, openSession }: SessionContext['log'],
): SleepSession[] {
  const interval = getOccupiedInterval(times);
  const closedSessions = getClosedSessionsOverlapping(sessions, interval);
  return openSession && hasOverlap(getOccupiedInterval(openSession), interval)
    ? [...closedSessions, openSession]
    : closedSessions;
}

/** A sync can leave two sessions overlapping. They stay editable, so only a new overlap counts. */
function findNewOverlap(
  times: SessionTimes,
  { log, previous }: SessionContext,
): SleepSession | undefined {
  const others = getOverlappingSessions(times, log).filter(({ id }) => id !== previous?.id);
  if (!previous) return others[0];
  // The end that is chosen for an open session must stay clear of the sessions that follow it.
  const isClosing = previous.end === null && times.end !== null;
  const previousInterval = isClosing
    ? { start: previous.start, end: previous.start + 1 }
    : getOccupiedInterval(previous);
  return others.find((other) => !hasOverlap(getOccupiedInterval(other), previousInterval));
}

/** Null when valid. */
export function validateSession(
  times: SessionTimes,
  context: SessionContext,
): SessionErrors | null {
  return (
    validateSessionTimes(times, context) ??
    collectErrors({ overlap: findNewOverlap(times, context) })
  );
}
