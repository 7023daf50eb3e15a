import { getUtcOffsetMin, type Instant, truncateToSecond } from '@/app/domain/time';
import { getTravelShiftMs } from '@/app/domain/travel';
import type { SessionTimes } from '@/app/domain/validation/validateSession';

export function truncateSessionTimes({ start, end }: SessionTimes): SessionTimes {
  return { start: truncateToSecond(start), end: end === null ? null : truncateToSecond(end) };
}

/**
 * The offset of a record that moves from `formerInstant` to `instant`. One that was logged in the
 * device's time zone follows its clock changes; one that was logged elsewhere keeps its offset.
 */
export function getMovedUtcOffsetMin(
  utcOffsetMin: number | null,
  formerInstant: Instant,
  instant: Instant,
): number | null {
  const isLocal = utcOffsetMin !== null && getTravelShiftMs(formerInstant, utcOffsetMin) === 0;
  return isLocal ? getUtcOffsetMin(instant) : utcOffsetMin;
}
