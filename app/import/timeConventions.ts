import { HOUR_MS, MINUTE_MS } from '@/app/domain/time';
import { EVENING_START_MINUTE } from '@/app/domain/timesOfDay';

import { type DateOrder, parseDate, type WallTime } from './cells/parseDate';
import type { Timestamp } from './cells/parseTimestamp';
import type { ImportRow } from './importRow';
import type { ImportFile } from './readImportFile';

const MORNING_END_MS = 8 * HOUR_MS;
const EVENING_START_MS = EVENING_START_MINUTE * MINUTE_MS;
const ISO_DATE_PATTERN = /^\d{4}-/;

/** A file with this many rows on a 24-hour clock would hold an hour above 12. */
const MIN_CONCLUSIVE_ROW_COUNT = 10;

/** What the whole file decides about reading a row's times. */
export interface TimeConventions {
  dateOrder: DateOrder;
  durationUnitMs: number;
  requiresDayPeriod: boolean;
  /** The rows that start on the day after their date. */
  nextDayRows: ReadonlySet<ImportRow>;
}

function hasTime(rows: readonly ImportRow[], predicate: (time: Timestamp) => boolean): boolean {
  return rows.some(({ start, end }) => (start && predicate(start)) || (end && predicate(end)));
}

function is24HourTime({ clock, offset }: Timestamp): boolean {
  return clock === '24h' || (clock === 'unknown' && offset !== null);
}

/**
 * True when a time such as `1:30` may be on a 12-hour clock. Reading it as written would move an
 * afternoon nap into the night.
 */
function isDayPeriodRequired(rows: readonly ImportRow[]): boolean {
  if (hasTime(rows, is24HourTime)) return false;
  if (hasTime(rows, ({ clock }) => clock === '12h')) return true;

  const isEarly = ({ timeOfDayMs }: Timestamp): boolean => timeOfDayMs < MORNING_END_MS;
  if (rows.length >= MIN_CONCLUSIVE_ROW_COUNT) return hasTime(rows, isEarly);

  // A short file may really hold only mornings, so only times that look typed are doubted.
  const typedRows = rows.filter(({ start }) => !ISO_DATE_PATTERN.test(start?.dateText ?? ''));
  return hasTime(typedRows, (time) => isEarly(time) && time.dateText === '');
}

function isOldestFirst(rows: readonly ImportRow[], dateOrder: DateOrder): boolean {
  const readDate = (row?: ImportRow): WallTime =>
    parseDate(row?.startDateText ?? '', dateOrder) ?? 0;
  return readDate(rows.find(readDate)) <= readDate(rows.findLast(readDate));
}

/**
 * A diary lists a whole night under the date of its evening. So an early time that follows an
 * evening time of the same date, in a sheet that runs oldest first, is after midnight.
 */
function findNextDayRows(rows: readonly ImportRow[], dateOrder: DateOrder): Set<ImportRow> {
  const nextDayRows = new Set<ImportRow>();
  if (!isOldestFirst(rows, dateOrder)) return nextDayRows;

  let nightDateText: string | null = null;
  for (const row of rows) {
    const { activity, start, startDateText } = row;
    if (activity !== 'sleep' || start?.dateText !== '' || row.endDateText !== '') continue;
    if (startDateText === nightDateText && start.timeOfDayMs < MORNING_END_MS) {
      nextDayRows.add(row);
    } else {
      nightDateText = start.timeOfDayMs >= EVENING_START_MS ? startDateText : null;
    }
  }
  return nextDayRows;
}

export function detectTimeConventions(
  { rows, durationUnitMs }: ImportFile,
  dateOrder: DateOrder,
): TimeConventions {
  return {
    dateOrder,
    durationUnitMs,
    requiresDayPeriod: isDayPeriodRequired(rows),
    nextDayRows: findNextDayRows(rows, dateOrder),
  };
}
