import { getAdjustedAge } from '../age';
import { getDurationMin, type Interval } from '../intervals';
import { getClosedSessionsOverlapping } from '../logQueries';
import type { BabyLog, SleepKind } from '../records';
import { estimateNapMin, getRecentNaps } from '../suggestions/napDuration';
import {
  addCalendarDays,
  addMinutes,
  getMinuteOfDay,
  type Instant,
  setMinuteOfDay,
  truncateToMinute,
} from '../time';
import { DEFAULT_NIGHT_END_MINUTE, DEFAULT_NIGHT_START_MINUTE } from '../timesOfDay';

const DEFAULT_NAP_MIN = 45;
const MIN_WHOLE_NIGHT_AGE_MONTHS = 3;

// Wall-clock times, in minutes after midnight.
const DEFAULT_BEDTIME_MINUTE = 19 * 60 + 30;
const LATEST_NAP_END_MINUTE = 22 * 60;
const LATEST_MORNING_WAKE_MINUTE = 9 * 60;

/** The kind of a new session until the user chooses one. */
export function inferSleepKind(interval: Interval): SleepKind {
  const startMinute = getMinuteOfDay(interval.start);
  const isNap =
    startMinute >= DEFAULT_NIGHT_END_MINUTE &&
    startMinute < DEFAULT_NIGHT_START_MINUTE &&
    startMinute + getDurationMin(interval) <= LATEST_NAP_END_MINUTE;
  return isNap ? 'nap' : 'night';
}

/** The night before `end`, if `end` is a morning wake and none of that night is logged. */
function findUnloggedNight(log: BabyLog, end: Instant): Interval | null {
  const endMinute = getMinuteOfDay(end);
  if (endMinute < DEFAULT_NIGHT_END_MINUTE || endMinute > LATEST_MORNING_WAKE_MINUTE) return null;
  if (getAdjustedAge(log.baby, end).months < MIN_WHOLE_NIGHT_AGE_MONTHS) return null;
  const night = { start: setMinuteOfDay(addCalendarDays(end, -1), DEFAULT_BEDTIME_MINUTE), end };
  return getClosedSessionsOverlapping(log.sessions, night).length === 0 ? night : null;
}

/** A nap of this baby's usual length, shortened if the baby woke more recently than that. */
function getUsualNap({ sessions }: BabyLog, end: Instant): Interval {
  const naps = getRecentNaps(sessions, end);
  const durationMin = naps.length === 0 ? DEFAULT_NAP_MIN : estimateNapMin(naps, end, 0.5);
  const start = addMinutes(end, -durationMin);
  const wakes = getClosedSessionsOverlapping(sessions, { start, end }).map((nap) => nap.end);
  return { start: Math.max(start, ...wakes.filter((wake) => wake < end)), end };
}

/** The times that a new session opens with: the likeliest sleep to have ended at `latestEnd`. */
export function getDefaultInterval(log: BabyLog, latestEnd: Instant): Interval {
  const end = truncateToMinute(Math.min(latestEnd, log.openSession?.start ?? Infinity));
  return findUnloggedNight(log, end) ?? getUsualNap(log, end);
}
