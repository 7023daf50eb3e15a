import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { DAY_MS, getDayStart, HOUR_MS, type Instant } from '@/app/domain/time';
import type { TimelineDay } from '@/app/domain/timeline/timelineDay';
import type { TimelineWeek } from '@/app/domain/timeline/timelineWeek';
import { formatCount, formatDuration } from '@/app/text/formatQuantity';
import type { ClockFormat } from '@/app/text/formatTime';

export const AXIS_LABELS: Record<ClockFormat, string[]> = {
  '24h': ['00', '06', '12', '18', '24'],
  '12h': ['12 am', '6 am', '12 pm', '6 pm', '12 am'],
};

export function isToday({ period }: TimelineDay, now: Instant): boolean {
  return period.start === getDayStart(now);
}

/** The year in which `week` ends, or null when that is this year. */
export function formatWeekYear({ lastDay }: TimelineWeek, now: Instant): string | null {
  return isSameYear(lastDay, now) ? null : format(lastDay, 'yyyy');
}

/** `Today` or `Fri 8`. */
export function formatDayLabel(day: TimelineDay, now: Instant): string {
  return isToday(day, now) ? 'Today' : format(day.period.start, 'EEE d');
}

/** `25-hour day` when the clocks change, otherwise null. */
export function describeDayLength({ period }: TimelineDay): string | null {
  const lengthMs = period.end - period.start;
  return lengthMs === DAY_MS ? null : `${lengthMs / HOUR_MS}-hour day`;
}

/** `14 h 28 m · 3 naps`. */
export function describeDayTotals({ blocks, feeds, sleepMin, napCount }: TimelineDay): string {
  if (blocks.length === 0) {
    return feeds.length === 0 ? 'Nothing logged' : formatCount(feeds.length, 'feed');
  }
  const total = formatDuration(sleepMin);
  return napCount === 0 ? total : `${total} · ${formatCount(napCount, 'nap')}`;
}

/** What a screen reader says for a day's bar. */
export function describeDayAloud(day: TimelineDay, now: Instant): string {
  const name = isToday(day, now) ? 'Today' : format(day.period.start, 'EEEE d MMMM');
  const figures = [
    day.blocks.length > 0 && `${formatDuration(day.sleepMin)} of sleep`,
    day.napCount > 0 && formatCount(day.napCount, 'nap'),
    day.feeds.length > 0 && formatCount(day.feeds.length, 'feed'),
  ].filter(Boolean);
  return `${name}: ${figures.join(', ') || 'nothing logged'}`;
}
