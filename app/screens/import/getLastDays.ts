import { clipIntervals } from '@/app/domain/intervals';
import type { SleepKind } from '@/app/domain/records';
import { addCalendarDays, getDayStart, type Instant } from '@/app/domain/time';
import { getSpan, type Span } from '@/app/domain/timeline/spans';
import { getTravelShiftMs } from '@/app/domain/travel';
import type { ImportedSession } from '@/app/import/importedRecords';

const MAX_DAY_COUNT = 7;

interface ChartDay {
  dayStart: Instant;
  blocks: (Span & { kind: SleepKind })[];
}

/** Up to seven days that end with the last of `sessions`, oldest first, at their logged times. */
export function getLastDays(sessions: readonly ImportedSession[]): ChartDay[] {
  const intervals = sessions.map(({ kind, start, end, utcOffsetMin }) => {
    const shiftMs = getTravelShiftMs(start, utcOffsetMin);
    return { kind, start: start + shiftMs, end: end + shiftMs };
  });
  const [first, last] = [intervals[0], intervals.at(-1)];
  if (!first || !last) return [];

  const lastDayStart = getDayStart(last.end - 1);
  return Array.from({ length: MAX_DAY_COUNT }, (_, index) => addCalendarDays(lastDayStart, -index))
    .filter((dayStart) => dayStart >= getDayStart(first.start))
    .reverse()
    .map((dayStart) => {
      const day = { start: dayStart, end: addCalendarDays(dayStart, 1) };
      const blocks = clipIntervals(intervals, day).map((block) => ({
        kind: block.kind,
        ...getSpan(block, day),
      }));
      return { dayStart, blocks };
    });
}
