import { getClosedSessionsOverlapping } from '../logQueries';
import type { BabyLog, Feed, SleepSession } from '../records';
import { MAX_GAP_MIN } from '../suggestions/history';
import { addMinutes, getDayStart, getMinutesBetween, type Instant } from '../time';
import { shiftSession } from '../travel';
import { isFirstBlock, type TimelineDay } from './timelineDay';

interface WakeEntry {
  type: 'wake';
  time: Instant;
  durationMin: number;
  isOngoing: boolean;
}

/** A row of a day's list. Its `time` and its record are travel-shifted. */
export type DayEntry =
  | { type: 'session'; time: Instant; session: SleepSession }
  | { type: 'feed'; time: Instant; feed: Feed }
  | WakeEntry;

/** The wake window up to `end`. Null when it is under a minute or over `MAX_GAP_MIN`. */
function findWakeEntry(log: BabyLog, end: Instant, isOngoing: boolean): WakeEntry | null {
  const searchPeriod = { start: addMinutes(end, -MAX_GAP_MIN), end };
  const [previous] = getClosedSessionsOverlapping(log.sessions, searchPeriod).sort(
    (first, second) => second.end - first.end,
  );
  if (!previous) return null;
  const durationMin = Math.floor(getMinutesBetween(previous.end, end));
  if (durationMin < 1) return null;
  return { type: 'wake', time: shiftSession(previous).end, durationMin, isOngoing };
}

function getWakeEntries(log: BabyLog, day: TimelineDay, now: Instant): WakeEntry[] {
  const starts = new Set(day.blocks.filter(isFirstBlock).map(({ session }) => session.start));
  const entries = [...starts].map((start) => findWakeEntry(log, start, false));
  if (!log.openSession && getDayStart(now) === day.period.start) {
    entries.push(findWakeEntry(log, now, true));
  }
  return entries.filter((entry) => entry !== null);
}

/** The day's sessions and feeds, and the wake window before each session, in order of time. */
export function getDayEntries(log: BabyLog, day: TimelineDay, now: Instant): DayEntry[] {
  const sessions = day.blocks.map(({ session }) => shiftSession(session));
  return [
    ...sessions.map((session): DayEntry => ({ type: 'session', time: session.start, session })),
    ...getWakeEntries(log, day, now),
    ...day.feeds.map((feed): DayEntry => ({ type: 'feed', time: feed.time, feed })),
  ].sort((first, second) => first.time - second.time);
}
