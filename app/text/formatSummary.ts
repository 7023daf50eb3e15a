import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { DayRange } from '@/app/domain/summaries/dayRange';
import type { DayStatus } from '@/app/domain/summaries/dayStatus';
import type { Instant } from '@/app/domain/time';

import { formatDuration } from './formatQuantity';
import { formatDayRange } from './formatTime';

/** Shown in place of a figure that the log cannot give. */
export const MISSING_VALUE = '–';

export const DAY_STATUS_LABELS: Record<DayStatus, string | null> = {
  empty: 'No sleep logged',
  inProgress: 'So far',
  partlyLogged: 'Partly logged',
  napsOnly: 'No night logged',
  complete: null,
};

export function formatOptionalDuration(durationMin: number | null | undefined): string {
  return typeof durationMin === 'number' ? formatDuration(durationMin) : MISSING_VALUE;
}

/** A total of zero means that nothing was logged, not that the baby did not sleep. */
export function formatTotal(totalMin: number): string {
  return totalMin === 0 ? MISSING_VALUE : formatDuration(totalMin);
}

/** `3` or `2.9`. */
export function formatMeanCount(meanCount: number | null): string {
  return meanCount === null ? MISSING_VALUE : String(Math.round(meanCount * 10) / 10);
}

/** `9 Jan`. */
export function formatDayAndMonth(instant: Instant): string {
  return format(instant, 'd MMM');
}

/** `Sat 9 Jan`. */
export function formatWeekdayDate(instant: Instant): string {
  return format(instant, 'EEE d MMM');
}

/** `9 Jan 2027`. */
export function formatMediumDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** `9 Jan 2027`, `3 – 9 Jan 2027` or `27 Dec 2026 – 9 Jan 2027`. */
export function formatDayRangeWithYear({ firstDay, lastDay }: DayRange): string {
  if (firstDay === lastDay) return formatMediumDate(lastDay);
  return isSameYear(firstDay, lastDay)
    ? `${formatDayRange(firstDay, lastDay)} ${format(lastDay, 'yyyy')}`
    : `${formatMediumDate(firstDay)} – ${formatMediumDate(lastDay)}`;
}
