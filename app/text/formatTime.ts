import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { Interval } from '@/app/domain/intervals';
import type { Instant } from '@/app/domain/time';

export type ClockFormat = '12h' | '24h';

/** `13:05` or `1:05 pm`. */
export function formatTime(instant: Instant, clockFormat: ClockFormat): string {
  return format(instant, clockFormat === '24h' ? 'HH:mm' : 'h:mm aaa');
}

/** `13:05 – 13:45`, `1:05 – 1:45 pm` or `11:40 am – 12:20 pm`. */
export function formatTimeRange({ start, end }: Interval, clockFormat: ClockFormat): string {
  const sharesDayPeriod = clockFormat === '12h' && format(start, 'aaa') === format(end, 'aaa');
  const startText = sharesDayPeriod ? format(start, 'h:mm') : formatTime(start, clockFormat);
  return `${startText} – ${formatTime(end, clockFormat)}`;
}

/** `2 August 2026`. */
export function formatLongDate(instant: Instant): string {
  return format(instant, 'd MMMM yyyy');
}

/** `Today`, `Yesterday`, `Thu 7 Jan`, or `Thu 31 Dec 2026` outside the year of `now`. */
export function formatRelativeDate(instant: Instant, now: Instant): string {
  const ageDays = differenceInCalendarDays(now, instant);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return format(instant, isSameYear(instant, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `3 – 9 Jan` or `27 Dec – 2 Jan`. Both days are included. */
export function formatDayRange(firstDay: Instant, lastDay: Instant): string {
  const firstText = format(firstDay, isSameMonth(firstDay, lastDay) ? 'd' : 'd MMM');
  return `${firstText} – ${format(lastDay, 'd MMM')}`;
}
