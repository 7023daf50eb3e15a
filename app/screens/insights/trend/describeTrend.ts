import type { DaySummary } from '@/app/domain/summaries/daySummary';
import type { Insights } from '@/app/domain/summaries/insights';
import { countLoggedDays, type PeriodSummary } from '@/app/domain/summaries/periodSummary';
import { getBarTotalMin, type TrendBar } from '@/app/domain/summaries/trend';
import type { Instant } from '@/app/domain/time';
import { formatHourRange } from '@/app/text/formatDurationRange';
import { formatCount, formatDuration } from '@/app/text/formatQuantity';
import {
  DAY_STATUS_LABELS,
  formatDayRangeWithYear,
  formatMeanCount,
  formatOptionalDuration,
  formatTotal,
} from '@/app/text/formatSummary';
import {
  type ClockFormat,
  formatDayRange,
  formatRelativeDate,
  formatTimeRange,
} from '@/app/text/formatTime';

interface Headline {
  value: string;
  caption: string;
}

export interface DetailLine {
  kind: 'nap' | 'night' | 'feed';
  label: string;
  description: string | null;
  value: string | null;
}

/** Null for a bar that stands for a week. */
export function getBarDay({ period: { days } }: TrendBar): DaySummary | null {
  return days.length === 1 ? (days[0] ?? null) : null;
}

export function describeAverage(period: PeriodSummary): Headline {
  const { totalMin } = period.averages;
  const missingReason = countLoggedDays(period) === 0 ? 'No average yet' : 'No complete days yet';
  return {
    value: formatOptionalDuration(totalMin),
    caption: totalMin === null ? missingReason : 'Average sleep a day',
  };
}

function describeWeekStatus({ period, isPartial }: TrendBar): string | null {
  if (countLoggedDays(period) === 0) return DAY_STATUS_LABELS.empty;
  return isPartial ? DAY_STATUS_LABELS.partlyLogged : 'Average day';
}

export function describeBar(bar: TrendBar, now: Instant): Headline {
  const day = getBarDay(bar);
  const captionParts = day
    ? [formatRelativeDate(day.dayStart, now), DAY_STATUS_LABELS[day.status]]
    : [formatDayRange(bar.period.firstDay, bar.period.lastDay), describeWeekStatus(bar)];
  return {
    value: formatTotal(getBarTotalMin(bar)),
    caption: captionParts.filter(Boolean).join(' · '),
  };
}

/** The chart's spoken summary. */
export function describeChart({ chartPeriod, trend }: Insights): string {
  const sentences = [`Chart of sleep a day, ${formatDayRangeWithYear(chartPeriod)}.`];
  const totalsMin = chartPeriod.totalDays.map(({ totalMin }) => totalMin);
  if (chartPeriod.averages.totalMin !== null) {
    const [lowest, highest] = [Math.min(...totalsMin), Math.max(...totalsMin)].map(formatDuration);
    sentences.push(
      `Average ${formatDuration(chartPeriod.averages.totalMin)}, from ${lowest} to ${highest}.`,
    );
  }
  const typicalRange = trend.bars.at(-1)?.typicalRange;
  if (typicalRange) sentences.push(`Typical for this age: ${formatHourRange(typicalRange)}.`);
  return sentences.join(' ');
}

function describeDay(
  { napCount, napMin, night, feeds }: DaySummary,
  clockFormat: ClockFormat,
): DetailLine[] {
  const lines: DetailLine[] = [];
  if (napCount > 0) {
    lines.push({
      kind: 'nap',
      label: formatCount(napCount, 'nap'),
      description: null,
      value: formatDuration(napMin),
    });
  }
  if (night) {
    const wakings = `${formatCount(night.wakingCount, 'waking')} · longest ${formatDuration(night.longestStretchMin)}`;
    lines.push({
      kind: 'night',
      label: formatTimeRange(night, clockFormat),
      description: night.wakingCount === 0 ? 'No wakings logged' : wakings,
      value: formatDuration(night.sleepMin),
    });
  }
  if (feeds.length > 0) {
    lines.push({
      kind: 'feed',
      label: formatCount(feeds.length, 'feed'),
      description: null,
      value: null,
    });
  }
  return lines;
}

/** `2.9 naps a day`. Null without an average, or for one that rounds to zero. */
function describeMeanCount(meanCount: number | null, noun: string, period: string): string | null {
  const count = Number(formatMeanCount(meanCount ?? 0));
  return count === 0 ? null : `${formatCount(count, noun)} a ${period}`;
}

function describeWeek({ period, napMin, nightMin }: TrendBar): DetailLine[] {
  const { napCount, wakingCount } = period.averages;
  const lines: DetailLine[] = [];
  if (napMin > 0) {
    const description = describeMeanCount(napCount, 'nap', 'day');
    lines.push({ kind: 'nap', label: 'Day sleep', description, value: formatDuration(napMin) });
  }
  if (nightMin > 0) {
    const description = describeMeanCount(wakingCount, 'waking', 'night');
    lines.push({
      kind: 'night',
      label: 'Night sleep',
      description,
      value: formatDuration(nightMin),
    });
  }
  return lines;
}

export function describeBarDetails(bar: TrendBar, clockFormat: ClockFormat): DetailLine[] {
  const day = getBarDay(bar);
  return day ? describeDay(day, clockFormat) : describeWeek(bar);
}
