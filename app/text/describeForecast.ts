import type { ForecastEntry } from '@/app/domain/suggestions/dayForecast';
import { getMinutesBetween } from '@/app/domain/time';

import { formatDuration } from './formatQuantity';
import { type ClockFormat, formatTime } from './formatTime';

export const FORECAST_NOTE = 'Estimates from recent days. They may shift.';

interface ForecastEntryText {
  /** `Nap` or `Bedtime`. */
  label: string;
  /** `around 15:30`. */
  time: string;
  /** `about 45 min`. Null for bedtime. */
  duration: string | null;
}

export function describeForecastEntry(
  { kind, start, end }: ForecastEntry,
  clockFormat: ClockFormat,
): ForecastEntryText {
  return {
    label: kind === 'nap' ? 'Nap' : 'Bedtime',
    time: `around ${formatTime(start, clockFormat)}`,
    duration: end === null ? null : `about ${formatDuration(getMinutesBetween(start, end))}`,
  };
}
