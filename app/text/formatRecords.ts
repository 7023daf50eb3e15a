import type { SleepSession } from '@/app/domain/records';
import { DAY_MS, type Instant, MINUTE_MS } from '@/app/domain/time';

import { formatCount, formatElapsed } from './formatQuantity';
import { type ClockFormat, formatTime, formatTimeRange } from './formatTime';

/** `13:05 – 13:45`, or `Since 13:05` while the session is open. */
export function formatSessionTimes(
  { start, end }: Pick<SleepSession, 'start' | 'end'>,
  clockFormat: ClockFormat,
): string {
  return end === null
    ? `Since ${formatTime(start, clockFormat)}`
    : formatTimeRange({ start, end }, clockFormat);
}

/** `254 sleeps and 1 feed`. A count of zero is left out. */
export function formatRecordCounts(sessionCount: number, feedCount: number): string {
  const parts = [
    sessionCount > 0 && formatCount(sessionCount, 'sleep'),
    feedCount > 0 && formatCount(feedCount, 'feed'),
  ];
  return parts.filter(Boolean).join(' and ') || 'Nothing logged yet';
}

/** `Just now` or `1 h 53 m ago`. Null from 24 hours on, when a date reads better. */
export function formatTimeSince(time: Instant, now: Instant): string | null {
  if (now - time >= DAY_MS) return null;
  return now - time < MINUTE_MS ? 'Just now' : `${formatElapsed(time, now)} ago`;
}
