import { getDurationMin, type Interval, mergeIntervals } from '../intervals';
import { getFeedsIn, getSessionsStartingIn } from '../logQueries';
import type { BabyLog, Feed } from '../records';
import { getSum } from '../statistics';
import { getDayStart, type Instant } from '../time';
import { shiftFeed } from '../travel';
import { createDatedSessions, type DatedSession } from './datedSessions';
import { type DayRange, getSearchPeriod, listDays } from './dayRange';
import { type DayStatus, getDayStatus } from './dayStatus';

/** One whole night. `start` is bedtime and `end` the last wake, both with the travel shift. */
export interface NightSummary extends Interval {
  dayStart: Instant;
  sleepMin: number;
  longestStretchMin: number;
  /** The gaps between the night's sessions. */
  wakingCount: number;
}

/** The naps of one date and the night that follows them. */
export interface DaySummary {
  dayStart: Instant;
  status: DayStatus;
  sessions: readonly DatedSession[];
  totalMin: number;
  napMin: number;
  /** Naps that overlap or touch count as one. */
  napCount: number;
  night: NightSummary | null;
  /** The feeds from midnight to midnight, with the travel shift. */
  feeds: readonly Feed[];
}

function groupByDay<T>(records: readonly T[], getDay: (record: T) => Instant): Map<Instant, T[]> {
  const groups = new Map<Instant, T[]>();
  for (const record of records) {
    const dayStart = getDay(record);
    const group = groups.get(dayStart);
    if (group) group.push(record);
    else groups.set(dayStart, [record]);
  }
  return groups;
}

function getSleepMin(sessions: readonly DatedSession[]): number {
  return getSum(sessions.map(({ countedMin }) => countedMin));
}

function summarizeNight(nightSessions: readonly DatedSession[]): NightSummary | null {
  const [first] = nightSessions;
  if (!first) return null;
  const stretches = mergeIntervals(nightSessions);
  return {
    dayStart: first.dayStart,
    start: first.shifted.start,
    end: Math.max(...nightSessions.map(({ shifted }) => shifted.end)),
    sleepMin: getSleepMin(nightSessions),
    longestStretchMin: Math.max(...stretches.map(getDurationMin)),
    wakingCount: stretches.length - 1,
  };
}

/** One summary for each day of `range`, oldest first. The cost does not depend on other days. */
export function summarizeDays(log: BabyLog, range: DayRange, now: Instant): DaySummary[] {
  const searchPeriod = getSearchPeriod(range);
  const sessionsByDay = groupByDay(
    createDatedSessions(getSessionsStartingIn(log.sessions, searchPeriod), now),
    ({ dayStart }) => dayStart,
  );
  const feedsByDay = groupByDay(getFeedsIn(log.feeds, searchPeriod).map(shiftFeed), ({ time }) =>
    getDayStart(time),
  );

  return listDays(range).map((dayStart) => {
    const sessions = sessionsByDay.get(dayStart) ?? [];
    const naps = sessions.filter(({ session }) => session.kind === 'nap');
    return {
      dayStart,
      status: getDayStatus(sessions, log.baby, now),
      sessions,
      totalMin: getSleepMin(sessions),
      napMin: getSleepMin(naps),
      napCount: mergeIntervals(naps).length,
      night: summarizeNight(sessions.filter(({ session }) => session.kind === 'night')),
      feeds: feedsByDay.get(dayStart) ?? [],
    };
  });
}
