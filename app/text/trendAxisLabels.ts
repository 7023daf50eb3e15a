import { format } from 'date-fns/format';
import { getDate } from 'date-fns/getDate';

import type { Trend } from '@/app/domain/summaries/trend';
import { DAYS_PER_WEEK, type Instant } from '@/app/domain/time';

import { formatDayAndMonth } from './formatSummary';

interface AxisLabel {
  barIndex: number;
  text: string;
}

/** The labels under a trend's bars: each day's if they fit, otherwise each week's or month's. */
export function getTrendAxisLabels({ unit, bars }: Trend, maxLabelCount: number): AxisLabel[] {
  const barDays = bars.map(({ period }, barIndex) => ({ barIndex, day: period.lastDay }));
  const createLabels = (
    candidates: typeof barDays,
    step: number,
    formatDay: (day: Instant) => string,
  ): AxisLabel[] =>
    candidates
      .filter((_, index) => index % step === 0)
      .map(({ barIndex, day }) => ({ barIndex, text: formatDay(day) }));

  if (unit === 'week') {
    const monthStarts = barDays.filter(({ day }) => getDate(day) <= DAYS_PER_WEEK);
    const step = Math.ceil(monthStarts.length / maxLabelCount);
    return createLabels(monthStarts, step, (day) => format(day, 'MMM'));
  }
  if (bars.length <= DAYS_PER_WEEK + 1)
    return createLabels(barDays, 1, (day) => format(day, 'EEE'));
  return createLabels(barDays, bars.length > maxLabelCount ? DAYS_PER_WEEK : 1, formatDayAndMonth);
}
