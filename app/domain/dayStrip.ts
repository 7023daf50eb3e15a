import { clipIntervals, type Interval } from './intervals';
import { getClosedSessionsOverlapping, getFeedsIn, getSessionInterval } from './logQueries';
import type { BabyLog, SleepKind } from './records';
import type { ForecastEntry } from './suggestions/dayForecast';
import type { GuidanceState } from './suggestions/guidanceState';
import { addCalendarDays, getMinuteOfDay, HOUR_MS, type Instant, setMinuteOfDay } from './time';
import { getNightDay } from './timesOfDay';

const DAY_MINUTES = { start: 6 * 60, end: 20 * 60 };
const NIGHT_MINUTES = { start: 19 * 60, end: 7 * 60 };

/** Growing by two hours keeps the period's midpoint, which has a label, on the hour. */
const GROWTH_STEP_MS = 2 * HOUR_MS;

interface SleepSpan extends Interval {
  kind: SleepKind;
}

/** The current day or night, as Home draws it. Everything lies inside `period`. */
export interface DayStrip {
  period: Interval;
  sleeps: SleepSpan[];
  estimates: SleepSpan[];
  suggestedWindow: Interval | null;
  feedTimes: Instant[];
}

interface DayStripInput {
  guidance: GuidanceState;
  suggestedWindow: Interval | null;
  forecast: readonly ForecastEntry[];
  now: Instant;
}

function getBasePeriod(now: Instant, isNightInProgress: boolean): Interval {
  const minute = getMinuteOfDay(now);
  if (!isNightInProgress && minute >= DAY_MINUTES.start && minute < DAY_MINUTES.end) {
    return {
      start: setMinuteOfDay(now, DAY_MINUTES.start),
      end: setMinuteOfDay(now, DAY_MINUTES.end),
    };
  }
  const evening = getNightDay(now);
  return {
    start: setMinuteOfDay(evening, NIGHT_MINUTES.start),
    end: setMinuteOfDay(addCalendarDays(evening, 1), NIGHT_MINUTES.end),
  };
}

function extendPeriod({ start, end }: Interval, instants: readonly Instant[]): Interval {
  const getGrowthMs = (excessMs: number): number =>
    Math.max(0, Math.ceil(excessMs / GROWTH_STEP_MS)) * GROWTH_STEP_MS;
  return {
    start: start - getGrowthMs(start - Math.min(...instants)),
    end: end + getGrowthMs(Math.max(...instants) - end),
  };
}

export function computeDayStrip(
  log: BabyLog,
  { guidance, suggestedWindow, forecast, now }: DayStripInput,
): DayStrip {
  const night = 'night' in guidance ? guidance.night : null;
  const visibleInstants = [
    now,
    night?.start,
    suggestedWindow?.start,
    suggestedWindow?.end,
    ...forecast.map((entry) => entry.end ?? entry.start + HOUR_MS),
  ];
  const period = extendPeriod(
    getBasePeriod(now, night !== null),
    visibleInstants.filter((instant) => instant !== undefined),
  );

  const sessions = [...getClosedSessionsOverlapping(log.sessions, period), log.openSession].filter(
    (session) => session !== null,
  );
  const sleeps = sessions.map((session) => ({
    kind: session.kind,
    ...getSessionInterval(session, now),
  }));
  const estimates = forecast.map((entry) => ({ ...entry, end: entry.end ?? period.end }));
  return {
    period,
    sleeps: clipIntervals(sleeps, period),
    estimates: clipIntervals(estimates, period),
    suggestedWindow,
    feedTimes: getFeedsIn(log.feeds, period).map((feed) => feed.time),
  };
}
