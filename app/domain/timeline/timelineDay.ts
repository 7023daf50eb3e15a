import { clipIntervals, compareByStart, getCoveredMin, type Interval } from '../intervals';
import { getFeedsIn, getSessionInterval, getSessionsStartingIn } from '../logQueries';
import { type BabyLog, type Feed, MAX_SESSION_DURATION_MIN, type SleepSession } from '../records';
import { getSearchPeriod } from '../summaries/dayRange';
import { addMinutes, getDayStart, type Instant, offsetDay } from '../time';
import { getTravelShiftMs, shiftFeed, shiftSession } from '../travel';

/** The part of a session that lies in one day. `start` and `end` include `shiftMs`. */
export interface TimelineBlock extends Interval {
  /** As stored. */
  session: SleepSession;
  shiftMs: number;
}

/** One calendar day, with its records at the wall-clock times at which they were logged. */
export interface TimelineDay {
  /** Midnight to midnight, so 23 or 25 hours on the day of a clock change. */
  period: Interval;
  blocks: TimelineBlock[];
  /** Shifted copies. */
  feeds: Feed[];
  suggestedWindows: Interval[];
  /** Overlapping time counts once. */
  sleepMin: number;
  /** The naps that start on this day. */
  napCount: number;
}

function createBlock(session: SleepSession, now: Instant): TimelineBlock {
  // A forgotten End must not fill every day since.
  const latestEnd = addMinutes(session.start, MAX_SESSION_DURATION_MIN);
  const { start, end } = getSessionInterval(session, Math.min(now, latestEnd));
  const shiftMs = getTravelShiftMs(start, session.utcOffsetMin);
  return { session, shiftMs, start: start + shiftMs, end: end + shiftMs };
}

/** The travel-shifted window that was shown when `session` started, if there was one. */
export function getStoredWindow(session: SleepSession): Interval | null {
  const { suggestedWindowStart: start, suggestedWindowEnd: end } = shiftSession(session);
  return start === null || end === null ? null : { start, end };
}

/** Measured on instants: after a flight west, separate sleeps can share wall-clock times. */
function getSleepMin(blocks: readonly TimelineBlock[]): number {
  return getCoveredMin(
    blocks
      .map(({ start, end, shiftMs }) => ({ start: start - shiftMs, end: end - shiftMs }))
      .sort(compareByStart),
  );
}

/** False for the part of a session that follows midnight. */
export function isFirstBlock({ start, session, shiftMs }: TimelineBlock): boolean {
  return start === session.start + shiftMs;
}

export function hasRecords({ blocks, feeds }: TimelineDay): boolean {
  return blocks.length > 0 || feeds.length > 0;
}

/** The calendar day that contains `instant`. */
export function computeTimelineDay(log: BabyLog, instant: Instant, now: Instant): TimelineDay {
  const start = getDayStart(instant);
  const period = { start, end: offsetDay(start, 1) };
  const searchPeriod = getSearchPeriod({ firstDay: start, lastDay: start });
  const sessions = getSessionsStartingIn(log.sessions, searchPeriod);
  const blocks = clipIntervals(
    sessions.map((session) => createBlock(session, now)),
    period,
  );
  return {
    period,
    blocks,
    feeds: getFeedsIn(log.feeds, searchPeriod)
      .map(shiftFeed)
      .filter(({ time }) => time >= period.start && time < period.end),
    suggestedWindows: clipIntervals(
      sessions.flatMap((session) => getStoredWindow(session) ?? []),
      period,
    ),
    sleepMin: getSleepMin(blocks),
    napCount: blocks.filter((block) => block.session.kind === 'nap' && isFirstBlock(block)).length,
  };
}
