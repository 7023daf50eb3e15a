import type { BabyLog } from '../records';
import { DAYS_PER_WEEK, type Instant } from '../time';
import { getDaysEndingOn } from './dayRange';
import { summarizeDays } from './daySummary';
import { computeObservations, type Observation } from './observations';
import { type PeriodSummary, summarizePeriod } from './periodSummary';
import { computeTrend, MAX_DAILY_BAR_COUNT, type Trend } from './trend';

export interface Insights {
  today: PeriodSummary;
  /** The seven days before today. */
  week: PeriodSummary;
  observations: Observation[];
  /** The `weekCount` weeks before today. */
  chartPeriod: PeriodSummary;
  /** Covers `chartPeriod`. Daily bars are followed by one for today. */
  trend: Trend;
}

/** Everything that Insights shows, with a chart of `weekCount` weeks. */
export function computeInsights(log: BabyLog, weekCount: number, now: Instant): Insights {
  const chartDayCount = weekCount * DAYS_PER_WEEK;
  const pastDayCount = Math.max(chartDayCount, 2 * DAYS_PER_WEEK);
  const days = summarizeDays(log, getDaysEndingOn(now, pastDayCount + 1), now);
  const pastDays = days.slice(0, -1);

  const today = summarizePeriod(days.slice(-1));
  const week = summarizePeriod(pastDays.slice(-DAYS_PER_WEEK));
  const previousWeek = summarizePeriod(pastDays.slice(-2 * DAYS_PER_WEEK, -DAYS_PER_WEEK));
  const chartPeriod = summarizePeriod(pastDays.slice(-chartDayCount));
  const hasDailyBars = chartDayCount < MAX_DAILY_BAR_COUNT;
  const chartDays = hasDailyBars ? [...chartPeriod.days, ...today.days] : chartPeriod.days;
  return {
    today,
    week,
    observations: computeObservations(week, previousWeek),
    chartPeriod,
    trend: computeTrend(chartDays, log.baby),
  };
}
