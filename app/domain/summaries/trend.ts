import { getAdjustedAge } from '../age';
import { type DurationRange, getTypicalDailySleep } from '../baseline';
import type { Baby } from '../records';
import { getMean } from '../statistics';
import { DAYS_PER_WEEK, parseCalendarDate } from '../time';
import type { DaySummary } from './daySummary';
import { type PeriodSummary, splitIntoPeriods } from './periodSummary';

/** Beyond this many days, daily bars would be too narrow to read or tap. */
export const MAX_DAILY_BAR_COUNT = 35;

const AXIS_STEP_HOURS = 4;

/** The sleep of one day, or of the average day of one week. */
export interface TrendBar {
  period: PeriodSummary;
  nightMin: number;
  napMin: number;
  /** True when `period` has no complete day, so that the bar shows only what was logged. */
  isPartial: boolean;
  /** For the age on the last day of `period`. Null before the birth date. */
  typicalRange: DurationRange | null;
}

export interface Trend {
  unit: 'day' | 'week';
  bars: TrendBar[];
  /** The top of the value axis. No bar or typical range exceeds it. */
  maxHours: number;
  tickHours: number[];
}

/** Adjacent bars that share a typical range. */
interface TypicalBand extends DurationRange {
  firstIndex: number;
  barCount: number;
}

function createBar(period: PeriodSummary, baby: Baby): TrendBar {
  const isPartial = period.totalDays.length === 0;
  const days = isPartial
    ? period.days.filter(({ status }) => status !== 'empty')
    : period.totalDays;
  const isBorn = period.lastDay >= parseCalendarDate(baby.birthDate);
  return {
    period,
    nightMin: getMean(days.map(({ night }) => night?.sleepMin ?? 0)) ?? 0,
    napMin: getMean(days.map(({ napMin }) => napMin)) ?? 0,
    isPartial,
    typicalRange: isBorn ? getTypicalDailySleep(getAdjustedAge(baby, period.lastDay).months) : null,
  };
}

export function getBarTotalMin({ nightMin, napMin }: TrendBar): number {
  return nightMin + napMin;
}

export function computeTrend(days: readonly DaySummary[], baby: Baby): Trend {
  const unit = days.length > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const bars = splitIntoPeriods(days, unit === 'week' ? DAYS_PER_WEEK : 1).map((period) =>
    createBar(period, baby),
  );
  const topsMin = bars.flatMap((bar) => [getBarTotalMin(bar), bar.typicalRange?.highMin ?? 0]);
  const maxHours = Math.floor(Math.max(...topsMin) / 60) + 1;
  const tickCount = Math.floor(maxHours / AXIS_STEP_HOURS) + 1;
  const tickHours = Array.from({ length: tickCount }, (_, index) => index * AXIS_STEP_HOURS);
  return { unit, bars, maxHours, tickHours };
}

export function getTypicalBands({ bars }: Trend): TypicalBand[] {
  const bands: TypicalBand[] = [];
  bars.forEach(({ typicalRange }, index) => {
    if (!typicalRange) return;
    const previous = bands.at(-1);
    if (previous?.lowMin === typicalRange.lowMin) previous.barCount += 1;
    else bands.push({ ...typicalRange, firstIndex: index, barCount: 1 });
  });
  return bands;
}

export function hasPartialBar({ bars }: Trend): boolean {
  return bars.some((bar) => bar.isPartial && getBarTotalMin(bar) > 0);
}
