import { normalizeCell, normalizeLabel } from './cells/normalizeText';
import { parseLeadingRows } from './csv';
import { NAPLING_FORMAT, OTHER_APP_FORMATS } from './formats/appFormats';
import { type Field, FIELDS, type ImportFormat } from './formats/importFormat';
import { SPREADSHEET_FORMAT } from './formats/spreadsheetFormat';
import { ImportError } from './ImportError';

const DELIMITERS = [',', ';', '\t', '|'];

/** Columns of the feeding, pumping and play files that some apps export beside the sleep file. */
const OTHER_ACTIVITY_PATTERN =
  /amount|^(start)?side$|^(left|right)|milestone|otheractivity|startcondition|feed(ing)?type/;
const SLEEP_PATTERN = /sleep|slept|nap(?!p)|bed|w[ao]ke/;
const NUMBERED_NAP_PATTERN = /nap\d|\d(st|nd|rd|th)nap|(first|second|morning|afternoon)nap/;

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

function listHeaderCandidates(text: string): HeaderCandidate[] {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseLeadingRows(text, delimiter).map((cells, headerRowIndex) => ({
      delimiter,
      headerRowIndex,
      headers: cells.map(normalizeCell),
      labels: cells.map(normalizeLabel),
    })),
  );
  // A row that holds a date is data, or export details such as `From,2026-03-01,To,2026-03-31`.
  return candidates.filter(
    ({ headers }) => headers.length > 1 && !headers.some((header) => /^\d+[-/.]\d/.test(header)),
  );
}

function findColumns(format: ImportFormat, { headers, labels }: HeaderCandidate): Column[] {
  return FIELDS.flatMap((field) => {
    const index = format.headers[field]
      ?.map((header) => labels.indexOf(normalizeLabel(header)))
      .find((labelIndex) => labelIndex >= 0);
    return index === undefined ? [] : [{ field, index, header: headers[index] ?? '' }];
  });
}

function hasRequiredColumns({ format, columns }: Layout): boolean {
  const hasField = (field: Field): boolean => columns.some((column) => column.field === field);
  return (
    hasField('start') &&
    (hasField('end') || hasField('duration')) &&
    format.requiredFields.every(hasField)
  );
}

function countUsedColumns({ columns }: Layout): number {
  return new Set(columns.map((column) => column.index)).size;
}

function isOtherActivityFile(labels: readonly string[]): boolean {
  return (
    labels.some((label) => OTHER_ACTIVITY_PATTERN.test(label)) &&
    !labels.some((label) => SLEEP_PATTERN.test(label))
  );
}

/** True for `Nap 1, Nap 2, Bedtime` and for `Start, End, Start, End`. */
function hasSeveralSleepsPerRow(labels: readonly string[], startLabel?: string): boolean {
  return (
    labels.filter((label) => NUMBERED_NAP_PATTERN.test(label)).length > 1 ||
    labels.filter((label) => label.replace(/\d+$/, '') === startLabel).length > 1
  );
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
        columns: findColumns(format, candidate),
      })),
    )
    .filter(hasRequiredColumns)
    .sort((first, second) => countUsedColumns(second) - countUsedColumns(first));

  const labels = (layout ?? candidates[0])?.labels ?? [];
  const findColumn = (field: Field): Column | undefined =>
    layout?.columns.find((column) => column.field === field);
  const startColumn = findColumn('start');

  if (hasSeveralSleepsPerRow(labels, startColumn && labels[startColumn.index])) {
    throw new ImportError('severalSleepsPerRow');
  }
  if (!findColumn('activity') && isOtherActivityFile(labels)) throw new ImportError('notSleepFile');
  if (!layout) throw new ImportError('unknownColumns');
  return layout;
}
