import type { Interval } from '../intervals';
import { getSessionInterval } from '../logQueries';
import { isOpenBeyondLimit } from '../openSession';
import type { SleepSession } from '../records';
import { getDayStart, getMinutesBetween, type Instant } from '../time';
import { getNightDay } from '../timesOfDay';
import { getTravelShiftMs, shiftSession } from '../travel';

/** A session with the day that it counts towards. An open session's `end` is the current time. */
export interface DatedSession extends Interval {
  session: SleepSession;
  dayStart: Instant;
  /** `start` and `end` with the travel shift, for times of day. */
  shifted: Interval;
  /** The duration, less the time that an earlier session covers. */
  countedMin: number;
  /** Infinite for the first session. */
  gapBeforeMin: number;
  /** Runs to the current time for the last session. */
  gapAfterMin: number;
}

/** A nap belongs to its start date, and a night that starts before 12:00 to the previous date. */
export function getSessionDay(session: SleepSession): Instant {
  const { kind, start } = shiftSession(session);
  return kind === 'night' ? getNightDay(start) : getDayStart(start);
}

/** `sessions` must ascend by `start`. One that is open beyond 16 hours has no known length and is dropped. */
export function createDatedSessions(
  sessions: readonly SleepSession[],
  now: Instant,
): DatedSession[] {
  const countable = sessions.filter(
    (session) => session.end !== null || !isOpenBeyondLimit(session, now),
  );
  let latestEnd = -Infinity;
  return countable.map((session, index) => {
    const { start, end } = getSessionInterval(session, now);
    const shiftMs = getTravelShiftMs(start, session.utcOffsetMin);
    const previousEnd = latestEnd;
    latestEnd = Math.max(latestEnd, end);
    return {
      start,
      end,
      session,
      dayStart: getSessionDay(session),
      shifted: { start: start + shiftMs, end: end + shiftMs },
      countedMin: getMinutesBetween(Math.max(start, previousEnd), latestEnd),
      gapBeforeMin: getMinutesBetween(previousEnd, start),
      gapAfterMin: getMinutesBetween(latestEnd, countable[index + 1]?.start ?? now),
    };
  });
}
