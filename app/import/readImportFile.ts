import { MAX_SESSION_DURATION_MIN } from '@/app/domain/records';
import { getMedian } from '@/app/domain/statistics';
import { MINUTE_MS } from '@/app/domain/time';

import { parseDecimal } from './cells/parseDecimal';
import { parseDurationUnitMs } from './cells/parseDuration';
import { forEachCsvRow } from './csv';
import { detectLayout, getColumn, type Layout } from './detectLayout';
import type { ImportFormat } from './formats/importFormat';
import { ImportError } from './ImportError';
import { buildImportRow, type ImportRow } from './importRow';
import type { ProgressListener } from './progress';

export const MAX_FILE_SIZE_MB = 20;

interface ImportSource {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** A file's rows, before any question about them is answered. */
export interface ImportFile {
  format: ImportFormat;
  rows: readonly ImportRow[];
  /** The unit of a duration that is a bare number. */
  durationUnitMs: number;
}

/** Without a unit in the header, only numbers that cannot be hours or seconds count as minutes. */
function getDurationUnitMs(layout: Layout, rows: readonly ImportRow[]): number {
  const header = getColumn(layout.columns, 'duration')?.header ?? '';
  const unitMs = parseDurationUnitMs(header);
  if (unitMs !== null) return unitMs;

  const median = getMedian(
    rows
      .filter((row) => row.activity === 'sleep' && row.start !== null && row.end === null)
      .map((row) => parseDecimal(row.cells.duration ?? '') ?? 0)
      .filter((duration) => duration > 0),
  );
  const maxHours = MAX_SESSION_DURATION_MIN / 60;
  if (median !== null && (median <= maxHours || median > MAX_SESSION_DURATION_MIN)) {
    throw new ImportError('durationUnitMissing');
  }
  return MINUTE_MS;
}

/** The first stage of an import. Rejects with an `ImportError` when the file is unusable. */
export async function readImportFile(
  source: ImportSource,
  onProgress: ProgressListener = () => {},
): Promise<ImportFile> {
  if (source.sizeBytes > MAX_FILE_SIZE_MB * 1024 * 1024) throw new ImportError('tooLarge');
  const text = await source.readText();
  if (text.trim() === '') throw new ImportError('empty');

  const layout = detectLayout(text);
  const rows: ImportRow[] = [];
  let rowIndex = 0;
  await forEachCsvRow(
    text,
    layout.delimiter,
    (csvRow) => {
      const isBlank = csvRow.cells.every((cell) => cell.trim() === '');
      if (rowIndex > layout.headerRowIndex && !isBlank) {
        rows.push(buildImportRow(csvRow, layout, rows.at(-1)));
      }
      rowIndex += 1;
    },
    onProgress,
  );

  if (rows.length === 0) throw new ImportError('empty');
  if (rows.every((row) => row.activity === 'other')) throw new ImportError('noEntries');
  return { format: layout.format, rows, durationUnitMs: getDurationUnitMs(layout, rows) };
}
