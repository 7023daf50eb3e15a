import { getCoveredMin, mergeIntervals } from '../intervals';
import { getSessionInterval, getSessionsStartingIn } from '../logQueries';
import type { BabyLog, ClosedSession, Feed, SleepSession } from '../records';
import {
  addCalendarDays,
  addMinutes,
  getMinuteOfDay,
  type Instant,
  offsetDay,
  setMinuteOfDay,
} from '../time';
import { getLastFeed } from './history';
import {
  EVENING_START_MINUTE,
  getNightDay,
  LATEST_NIGHT_WAKE_MINUTE,
  MORNING_START_MINUTE,
  NOON_MINUTE,
} from '../timesOfDay';

const MIN_NIGHT_WAKING_MIN = 45;

export interface NightProgress {
  /** The start of the night's first session. */
  start: Instant;
  sleepMin: number;
  /** The gaps between the night's sessions. A waking that is still going on is not counted. */
  wakingCount: number;
  lastFeed: Feed | null;
}

/** Totals the night that `session` belongs to: the night sessions from one noon to the next. */
export function getNightProgress(log: BabyLog, session: SleepSession, now: Instant): NightProgress {
  const noon = setMinuteOfDay(getNightDay(session.start), NOON_MINUTE);
  const stretches = mergeIntervals(
    getSessionsStartingIn(log.sessions, { start: noon, end: addCalendarDays(noon, 1) })
      .filter(({ kind }) => kind === 'night')
      .map((night) => getSessionInterval(night, now)),
  );
  return {
    start: stretches[0]?.start ?? session.start,
    sleepMin: getCoveredMin(stretches),
    wakingCount: stretches.length - 1,
    lastFeed: getLastFeed(log.feeds, noon, now),
  };
}

/** When the night waking after `session` ends, or null when its end is not a night waking. */
export function getNightWakingEnd({ kind, end: wake }: ClosedSession): Instant | null {
  const wakeMinute = getMinuteOfDay(wake);
  const isDaytimeWake = wakeMinute > LATEST_NIGHT_WAKE_MINUTE && wakeMinute < EVENING_START_MINUTE;
  if (kind !== 'night' || isDaytimeWake) return null;

  const morning = setMinuteOfDay(offsetDay(getNightDay(wake), 1), MORNING_START_MINUTE);
  return Math.max(morning, addMinutes(wake, MIN_NIGHT_WAKING_MIN));
}
