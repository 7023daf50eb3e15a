import { format } from 'date-fns/format';

import type { Insights } from '@/app/domain/summaries/insights';
import {
  countLoggedDays,
  filterByStatus,
  type PeriodSummary,
} from '@/app/domain/summaries/periodSummary';
import { formatCount, formatDuration } from '@/app/text/formatQuantity';
import { formatDayAndMonth, formatMeanCount, MISSING_VALUE } from '@/app/text/formatSummary';
import { formatDayRange } from '@/app/text/formatTime';

export interface TotalText {
  value: string;
  caption: string;
}

interface TotalsText {
  title: string;
  dates: string;
  daySleep: TotalText;
  nightSleep: TotalText;
  napCount: TotalText;
  longestStretch: TotalText;
  footnote: string | null;
}

const NONE_LOGGED: TotalText = { value: MISSING_VALUE, caption: 'None logged' };

function describeDuration(
  totalMin: number,
  meanMin: number | null,
  unit: 'day' | 'night',
): TotalText {
  if (totalMin === 0) return NONE_LOGGED;
  return {
    value: formatDuration(totalMin),
    caption: meanMin === null ? 'No average yet' : `${formatDuration(meanMin)} a ${unit}`,
  };
}

function describeNapCount({ totals, averages }: PeriodSummary): TotalText {
  if (totals.napCount === 0) return NONE_LOGGED;
  return {
    value: String(totals.napCount),
    caption:
      averages.napCount === null ? 'No average yet' : `${formatMeanCount(averages.napCount)} a day`,
  };
}

/** The week leaves today out, so a week without naps names today's instead of "None logged". */
function describeNaps(
  period: PeriodSummary,
  today: PeriodSummary,
): Pick<TotalsText, 'daySleep' | 'napCount'> {
  if (period.totals.napCount === 0 && today.totals.napCount > 0) {
    return {
      daySleep: {
        value: MISSING_VALUE,
        caption: `${formatDuration(today.totals.napMin)} so far today`,
      },
      napCount: { value: MISSING_VALUE, caption: `${today.totals.napCount} so far today` },
    };
  }
  return {
    daySleep: describeDuration(period.totals.napMin, period.averages.napMin, 'day'),
    napCount: describeNapCount(period),
  };
}

function describeLongestStretch({ longestStretchNight: night }: PeriodSummary): TotalText {
  if (!night) return NONE_LOGGED;
  return {
    value: formatDuration(night.longestStretchMin),
    caption: `${format(night.dayStart, 'EEEE')} night`,
  };
}

function describePartlyLoggedDays({ days }: PeriodSummary): string | null {
  const dayCount = filterByStatus(days, 'partlyLogged').length;
  if (dayCount === 0) return null;
  return `${formatCount(dayCount, 'day is', 'days are')} partly logged, with a gap of over 8 hours, and left out of the daily averages.`;
}

/** The last seven days, or today while it is the only recent day with sleep. */
export function describeTotals({ week, today }: Insights): TotalsText {
  const isToday = countLoggedDays(week) === 0 && countLoggedDays(today) > 0;
  const period = isToday ? today : week;
  const { totals, averages, firstDay, lastDay } = period;
  return {
    title: isToday ? 'Today so far' : 'Last 7 days',
    dates: isToday ? formatDayAndMonth(lastDay) : formatDayRange(firstDay, lastDay),
    ...describeNaps(period, today),
    nightSleep: describeDuration(totals.nightMin, averages.nightMin, 'night'),
    longestStretch: describeLongestStretch(period),
    footnote: describePartlyLoggedDays(period),
  };
}
