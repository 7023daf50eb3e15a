import { parse, type Parser, type ParseResult } from 'papaparse';

import { ImportError } from './ImportError';
import type { ProgressListener } from './progress';

/** Characters parsed between two progress reports. It is also the limit on a row's length. */
const CHUNK_LENGTH = 64 * 1024;

/** How far down a header may be, below titles and export details. */
const LEADING_ROW_COUNT = 30;

export interface CsvRow {
  /** The line on which the row begins, counted from 1. */
  lineNumber: number;
  cells: string[];
}

/** papaparse accepts one kind of line end in a file, and no space before an opening quote. */
function normalizeCsv(text: string, delimiter: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll(`${delimiter} "`, `${delimiter}"`);
}

function countLines(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    1,
  );
}

export function parseLeadingRows(text: string, delimiter: string): string[][] {
  const leadingText = normalizeCsv(text.slice(0, CHUNK_LENGTH), delimiter);
  return parse<string[]>(leadingText, { delimiter, newline: '\n', preview: LEADING_ROW_COUNT })
    .data;
}

/** Rejects with `unclosedQuote` when a stray quote has swallowed the rows after it. */
export function forEachCsvRow(
  text: string,
  delimiter: string,
  onRow: (row: CsvRow) => void,
  onProgress: ProgressListener,
): Promise<void> {
  const csvText = normalizeCsv(text, delimiter).trimEnd();
  let lineNumber = 1;

  async function handleChunk({ data, errors, meta }: ParseResult<string[]>): Promise<void> {
    if (data.length === 0) throw new ImportError('unclosedQuote', lineNumber);
    const malformedRowIndexes = new Set(errors.map((error) => error.row));
    data.forEach((cells, rowIndex) => {
      const lineCount = countLines(cells);
      if (lineCount > 1 && malformedRowIndexes.has(rowIndex)) {
        throw new ImportError('unclosedQuote', lineNumber);
      }
      onRow({ lineNumber, cells });
      lineNumber += lineCount;
    });
    await onProgress(Math.min(1, meta.cursor / csvText.length));
  }

  return new Promise((resolve, reject) => {
    // papaparse streams a string in chunks, although its types offer `chunk` only for files.
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser): void => {
        parser.pause();
        handleChunk(result).then(() => parser.resume(), reject);
      },
      complete: (): void => resolve(),
    };
    parse<string[]>(csvText, config);
  });
}
