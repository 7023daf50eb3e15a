import type { SleepSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { type ClockFormat, formatRelativeDate, formatTime } from '@/app/text/formatTime';

/** `Started yesterday at 13:00.` or `Started by voice Thu 7 Jan at 13:00.` */
export function describeSessionStart(
  { start, source }: SleepSession,
  now: Instant,
  clockFormat: ClockFormat,
): string {
  const day = formatRelativeDate(start, now).replace(/Today|Yesterday/, (word) =>
    word.toLowerCase(),
  );
  return `${source === 'voice' ? 'Started by voice' : 'Started'} ${day} at ${formatTime(start, clockFormat)}.`;
}
