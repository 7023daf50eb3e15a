import { addMinutes, DAY_MS, getMinutesBetween, type Instant, SECOND_MS } from '@/app/domain/time';

import { type DateOrder, parseDate, type WallTime } from './cells/parseDate';
import { parseDurationMs } from './cells/parseDuration';
import type { Timestamp } from './cells/parseTimestamp';
import { isSkip, type Skip } from './importedRecords';
import type { ImportRow } from './importRow';
import type { TimeConventions } from './timeConventions';
import { convertWallTime, getOffsetLookup, type OffsetLookup } from './timeZones';

export interface RowTimes {
  start: Instant;
  utcOffsetMin: number;
  /** A `Skip` says why there is no end. A feed does not need one. */
  end: Instant | Skip;
}

function convertToInstant(
  wallTime: WallTime,
  offset: Timestamp['offset'],
  getOffsetMin: OffsetLookup,
): Instant {
  if (offset === null) return convertWallTime(wallTime, getOffsetMin);
  return offset === 'utc' ? wallTime : addMinutes(wallTime, -offset);
}

/** An end without a date is the first such time from the start on. */
function readEndWallTime(
  { cells, end, endDateText }: ImportRow,
  startWallTime: WallTime,
  dateOrder: DateOrder,
): WallTime | Skip {
  if (!cells.end) return { reason: 'missingEnd' };
  if (!end) return { reason: 'invalidTime', cellText: cells.end };
  if (endDateText === '') {
    return startWallTime + ((end.timeOfDayMs - (startWallTime % DAY_MS) + DAY_MS) % DAY_MS);
  }
  const date = parseDate(endDateText, dateOrder);
  return date === null ? { reason: 'invalidDate', cellText: endDateText } : date + end.timeOfDayMs;
}

function readEndFromDuration(start: Instant, cellText: string, unitMs: number): Instant | Skip {
  const durationMs = parseDurationMs(cellText, unitMs);
  if (durationMs === null) return { reason: 'invalidDuration', cellText };
  return start + Math.round(durationMs / SECOND_MS) * SECOND_MS;
}

/** A written offset wins over the row's time zone, and a readable end wins over the duration. */
export function readRowTimes(row: ImportRow, conventions: TimeConventions): RowTimes | Skip {
  const { cells, startDateText } = row;
  if (!cells.start) return { reason: 'missingStart' };
  if (!row.start) return { reason: 'invalidTime', cellText: cells.start };
  if (startDateText === '') return { reason: 'missingDate' };
  if (conventions.requiresDayPeriod) {
    if (row.start.clock === 'unknown') return { reason: 'missingDayPeriod', cellText: cells.start };
    if (row.end?.clock === 'unknown') return { reason: 'missingDayPeriod', cellText: cells.end };
  }
  const startDate = parseDate(startDateText, conventions.dateOrder);
  if (startDate === null) return { reason: 'invalidDate', cellText: startDateText };
  const getOffsetMin = getOffsetLookup(cells.timeZone ?? '');
  if (!getOffsetMin) return { reason: 'invalidTimeZone', cellText: cells.timeZone };

  const { offset, timeOfDayMs } = row.start;
  const dayOffset = conventions.nextDayRows.has(row) ? 1 : 0;
  const startWallTime = startDate + dayOffset * DAY_MS + timeOfDayMs;
  const start = convertToInstant(startWallTime, offset, getOffsetMin);
  const utcOffsetMin =
    offset === 'utc' ? getOffsetMin(start) : getMinutesBetween(start, startWallTime);

  const endWallTime = readEndWallTime(row, startWallTime, conventions.dateOrder);
  if (!isSkip(endWallTime)) {
    const end = convertToInstant(endWallTime, row.end?.offset ?? offset, getOffsetMin);
    return { start, utcOffsetMin, end };
  }
  const end = cells.duration
    ? readEndFromDuration(start, cells.duration, conventions.durationUnitMs)
    : endWallTime;
  return { start, utcOffsetMin, end };
}
