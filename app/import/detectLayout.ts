import { normalizeCell, normalizeLabel } from './cells/normalizeText';
import { parseLeadingRows } from './csv';
import { NAPLING_FORMAT, OTHER_APP_FORMATS } from './formats/appFormats';
import { type Field, FIELDS, type ImportFormat } from './formats/importFormat';
import { SPREADSHEET_FORMAT } from './formats/spreadsheetFormat';
import { ImportError } from './ImportError';
import { hasSeveralSleepsPerRow, isOtherActivityFile, WAKE_PATTERN } from './unsupportedLayouts';

const DELIMITERS = [',', ';', '\t', '|'];

/** A header's note on how its cells are written, such as `(24h)` or `(dd/mm/yyyy)`. */
const FORMAT_HINT_PATTERN =
  /\((?:(?:12|24)[ -]?h\w*|am\/pm|local(?: time)?|hh?:mm|[dmy]+(?:[-/.][dmy]+){2})\)$/i;

interface Column {
  field: Field;
  index: number;
  header: string;
}

export interface Layout {
  format: ImportFormat;
  delimiter: string;
  headerRowIndex: number;
  columns: readonly Column[];
}

interface HeaderCandidate {
  delimiter: string;
  headerRowIndex: number;
  headers: string[];
  labels: string[];
}

function normalizeHeader(header: string): string {
  return normalizeLabel(normalizeCell(header).replace(FORMAT_HINT_PATTERN, ''));
}

function listHeaderCandidates(text: string): HeaderCandidate[] {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLeadingRows(text, delimiter).map((cells, headerRowIndex) => ({
      delimiter,
      headerRowIndex,
      headers: cells.map(normalizeCell),
      labels: cells.map(normalizeHeader),
    })),
  );
  // A row that holds a date is data, or export details such as `From,2026-03-01,To,2026-03-31`.
  return candidates.filter(
    ({ headers }) => headers.length > 1 && !headers.some((header) => /^\d+[-/.]\d/.test(header)),
  );
}

export function getColumn(columns: readonly Column[], field: Field): Column | undefined {
  return columns.find((column) => column.field === field);
}

function findColumns(format: ImportFormat, { headers, labels }: HeaderCandidate): Column[] {
  return FIELDS.flatMap((field) => {
    const index = format.headers[field]
      ?.map((header) => labels.indexOf(normalizeHeader(header)))
      .find((labelIndex) => labelIndex >= 0);
    return index === undefined ? [] : [{ field, index, header: headers[index] ?? '' }];
  });
}

/** Left of the start, `Awake time` is the time awake before the sleep. The duration gives the end. */
function removeEarlierWake(columns: Column[]): Column[] {
  const [start, end] = [getColumn(columns, 'start'), getColumn(columns, 'end')];
  const isEarlierWake = start && end && end.index < start.index && WAKE_PATTERN.test(end.header);
  return isEarlierWake && getColumn(columns, 'duration')
    ? columns.filter((column) => column !== end)
    : columns;
}

function hasRequiredColumns({ format, columns }: Layout): boolean {
  const hasField = (field: Field): boolean => getColumn(columns, field) !== undefined;
  return (
    hasField('start') &&
    (hasField('end') || hasField('duration')) &&
    format.requiredFields.every(hasField)
  );
}

function countUsedColumns({ columns }: Layout): number {
  return new Set(columns.map((column) => column.index)).size;
}

/**
 * Finds the delimiter, header row and format that explain the most columns. An app's format wins
 * a tie with the spreadsheet format. Throws an `ImportError` for a table that is not a sleep log.
 */
export function detectLayout(text: string): Layout {
  const candidates = listHeaderCandidates(text);
  const [layout] = [NAPLING_FORMAT, ...OTHER_APP_FORMATS, SPREADSHEET_FORMAT]
    .flatMap((format) =>
      candidates.map((candidate) => ({
        ...candidate,
        format,
        columns: removeEarlierWake(findColumns(format, candidate)),
      })),
    )
    .filter(hasRequiredColumns)
    .sort((first, second) => countUsedColumns(second) - countUsedColumns(first));

  const labels = (layout ?? candidates[0])?.labels ?? [];
  const columns = layout?.columns ?? [];
  const startColumn = getColumn(columns, 'start');

  if (hasSeveralSleepsPerRow(labels, startColumn && labels[startColumn.index])) {
    throw new ImportError('severalSleepsPerRow');
  }
  if (!getColumn(columns, 'activity') && isOtherActivityFile(labels)) {
    throw new ImportError('notSleepFile');
  }
  if (!layout) throw new ImportError('unknownColumns');
  return layout;
}
