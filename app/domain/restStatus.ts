import { getAdjustedAge } from './age';
import { type DurationRange, getTypicalDailySleep } from './baseline';
import {
  clipIntervals,
  compareByStart,
  getCoveredMin,
  type Interval,
  mergeIntervals,
} from './intervals';
import { getClosedSessionsOverlapping, getSessionInterval } from './logQueries';
import { isOpenBeyondLimit } from './openSession';
import type { BabyLog } from './records';
import { MAX_GAP_MIN } from './suggestions/history';
import { DAY_MS, getMinutesBetween, type Instant } from './time';

/** The last three are the reasons for "Not enough data". */
export type RestStatusType =
  'restingWell' | 'belowTypical' | 'shortHistory' | 'openBeyondLimit' | 'unloggedGap';

export interface RestStatus {
  type: RestStatusType;
  /** Sleep in the last 24 hours, including the open session. */
  totalMin: number;
  typicalRange: DurationRange;
}

function getSleepIntervals(log: BabyLog, period: Interval): Interval[] {
  const intervals: Interval[] = getClosedSessionsOverlapping(log.sessions, period);
  if (log.openSession) intervals.push(getSessionInterval(log.openSession, period.end));
  intervals.sort(compareByStart);
  return clipIntervals(mergeIntervals(intervals), period);
}

/** The time before the first interval and after the last counts as a gap too. */
function hasUnloggedGap(intervals: readonly Interval[], period: Interval): boolean {
  const gapStarts = [period.start, ...intervals.map((interval) => interval.end)];
  return gapStarts.some((gapStart, index) => {
    const gapEnd = intervals[index]?.start ?? period.end;
    return getMinutesBetween(gapStart, gapEnd) > MAX_GAP_MIN;
  });
}

export function getRestStatus(log: BabyLog, now: Instant): RestStatus {
  const period = { start: now - DAY_MS, end: now };
  const intervals = getSleepIntervals(log, period);
  const totalMin = getCoveredMin(intervals);
  const typicalRange = getTypicalDailySleep(getAdjustedAge(log.baby, now).months);
  const createStatus = (type: RestStatusType): RestStatus => ({ type, totalMin, typicalRange });

  const { sessions, openSession } = log;
  if (!sessions[0] || sessions[0].start > period.start) return createStatus('shortHistory');
  if (openSession && isOpenBeyondLimit(openSession, now)) return createStatus('openBeyondLimit');
  if (totalMin >= typicalRange.lowMin) return createStatus('restingWell');
  if (hasUnloggedGap(intervals, period)) return createStatus('unloggedGap');
  return createStatus('belowTypical');
}
