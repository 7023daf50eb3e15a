/** Why a whole file cannot be imported. */
export type ImportErrorCode =
  | 'tooLarge'
  | 'empty'
  | 'unknownColumns'
  | 'notSleepFile'
  | 'severalSleepsPerRow'
  | 'unclosedQuote'
  | 'durationUnitMissing'
  | 'noEntries';

export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly lineNumber: number | null;

  constructor(code: ImportErrorCode, lineNumber: number | null = null) {
    super(`import failed with code ${code}${lineNumber === null ? '' : ` at line ${lineNumber}`}`);
    this.name = 'ImportError';
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
