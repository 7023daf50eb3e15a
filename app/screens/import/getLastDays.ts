import { clipIntervals } from '@/app/domain/intervals';
import type { SleepKind } from '@/app/domain/records';
import { addCalendarDays, getDayStart, type Instant } from '@/app/domain/time';
import { getSpan, type Span } from '@/app/domain/timeline/spans';
import { getTravelShiftMs } from '@/app/domain/travel';
import type { ImportedSession } from '@/app/import/importedRecords';

const MAX_DAY_COUNT = 7;

/** More than any week holds. It keeps the cost of a render independent of the file's length. */
const MAX_SESSION_COUNT = 500;

interface ChartDay {
  dayStart: Instant;
  blocks: (Span & { kind: SleepKind })[];
}

/** The last seven days that hold one of `sessions`, oldest first, at their logged times. */
export function getLastDays(sessions: readonly ImportedSession[]): ChartDay[] {
  const intervals = sessions.slice(-MAX_SESSION_COUNT).map(({ kind, start, end, utcOffsetMin }) => {
    const shiftMs = getTravelShiftMs(start, utcOffsetMin);
    return { kind, start: start + shiftMs, end: end + shiftMs };
  });
  const dayStarts = intervals.flatMap(({ start, end }) => [start, end - 1].map(getDayStart));
  return [...new Set(dayStarts)].slice(-MAX_DAY_COUNT).map((dayStart) => {
    const day = { start: dayStart, end: addCalendarDays(dayStart, 1) };
    const blocks = clipIntervals(intervals, day).map((block) => ({
      kind: block.kind,
      ...getSpan(block, day),
    }));
    return { dayStart, blocks };
  });
}
