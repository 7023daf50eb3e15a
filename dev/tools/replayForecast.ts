import { getSessionsStartingIn } from '@/app/domain/logQueries';
import { isClosedSession } from '@/app/domain/records';
import { computeDayForecast } from '@/app/domain/suggestions/dayForecast';
import type { SleepLog } from '@/app/domain/suggestions/memoizeByLog';
import { getWholeNaps } from '@/app/domain/suggestions/napDuration';
import { getSessionDay } from '@/app/domain/summaries/datedSessions';
import { DAY_MS } from '@/app/domain/time';

/**
 * For each nap at whose start the app would have shown a forecast, the difference between the
 * number of later naps that it listed and the number that followed on that day.
 */
export function getForecastCountErrors({ baby, sessions }: SleepLog): number[] {
  const naps = getWholeNaps(sessions.filter(isClosedSession));
  return naps.flatMap((nap) => {
    const openSession = { ...nap, end: null };
    const earlierSessions = getSessionsStartingIn(sessions, { start: -Infinity, end: nap.start });
    const log = { baby, sessions: [...earlierSessions, openSession], openSession, feeds: [] };
    const forecast = computeDayForecast(log, nap.start);
    if (forecast.length === 0) return [];

    const laterNaps = getSessionsStartingIn(naps, { start: nap.end, end: nap.end + DAY_MS }).filter(
      (laterNap) => getSessionDay(laterNap) === getSessionDay(nap),
    );
    return Math.abs(forecast.filter(({ kind }) => kind === 'nap').length - laterNaps.length);
  });
}
