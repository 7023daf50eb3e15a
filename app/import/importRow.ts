import { normalizeCell, normalizeLabel } from './cells/normalizeText';
import { parseTimestamp, type Timestamp } from './cells/parseTimestamp';
import type { CsvRow } from './csv';
import type { Layout } from './detectLayout';
import type { Activity, Field, ImportFormat } from './formats/importFormat';

export interface ImportRow {
  lineNumber: number;
  activity: Activity;
  /** A field is absent when the file has no such column, and empty when its cell is blank. */
  cells: Partial<Record<Field, string>>;
  start: Timestamp | null;
  end: Timestamp | null;
  /** From the start cell, else the date column, else the row above. */
  startDateText: string;
  /** From the end cell, else the end date column. Empty when the end is only a time. */
  endDateText: string;
}

function getActivity(
  cell: string | undefined,
  { activityPatterns }: ImportFormat,
  previousActivity: Activity = 'sleep',
): Activity {
  if (cell === undefined || !activityPatterns) return 'sleep';
  const label = normalizeLabel(cell);
  // A blank cell may repeat the activity above it.
  if (label === '' && previousActivity !== 'sleep') return 'missing';
  if (activityPatterns.sleep.test(label)) return 'sleep';
  if (label === '') return 'missing';
  return activityPatterns.feed?.test(label) ? 'feed' : 'other';
}

/** A spreadsheet may save a date column with a time, as `2026-03-14 00:00:00`. */
function getDateText(dateCell = ''): string {
  const timestamp = dateCell.includes(':') ? parseTimestamp(dateCell) : null;
  return timestamp?.dateText ?? dateCell;
}

export function buildImportRow(
  csvRow: CsvRow,
  layout: Layout,
  previousRow: ImportRow | undefined,
): ImportRow {
  const cells: ImportRow['cells'] = {};
  for (const { field, index } of layout.columns) {
    cells[field] = normalizeCell(csvRow.cells[index] ?? '');
  }
  const start = parseTimestamp(cells.start ?? '');
  const end = parseTimestamp(cells.end ?? '');
  // People write a date once, on the first row of the day.
  const inheritedDateText = cells.startDate === '' ? previousRow?.startDateText : undefined;
  return {
    lineNumber: csvRow.lineNumber,
    activity: getActivity(cells.activity, layout.format, previousRow?.activity),
    cells,
    start,
    end,
    startDateText: start?.dateText || inheritedDateText || getDateText(cells.startDate),
    endDateText: end?.dateText || getDateText(cells.endDate),
  };
}
