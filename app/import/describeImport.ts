import { MAX_SESSION_DURATION_MIN } from '@/app/domain/records';

import type { Skip, SkipReason } from './importedRecords';
import { ImportError, type ImportErrorCode } from './ImportError';
import { MAX_FILE_SIZE_MB } from './readImportFile';

export interface ProblemText {
  title: string;
  message: string;
}

const MAX_HOURS = MAX_SESSION_DURATION_MIN / 60;

const ERROR_TEXTS: Record<ImportErrorCode, ProblemText> = {
  tooLarge: {
    title: 'This file is too large',
    message: `Napling reads files up to ${MAX_FILE_SIZE_MB} MB. Export a shorter date range, or split the file and import each part.`,
  },
  empty: {
    title: 'This file has no entries',
    message: 'Export it again from the other app, then choose the new file.',
  },
  unknownColumns: {
    title: 'No sleep columns found',
    message:
      'Napling looks for “Start”, with “End” or “Duration”, in a CSV file. Save a spreadsheet as CSV (UTF-8) first, or open a zip and choose the sleep file inside.',
  },
  notSleepFile: {
    title: 'This is not a sleep log',
    message:
      'Its columns describe feeds or another activity. If the app exported several files, choose the one with “sleep” in its name.',
  },
  severalSleepsPerRow: {
    title: 'Several sleeps in each row',
    message:
      'Napling reads one sleep per row. Arrange the sheet as Date, Start and End, then save it as CSV again.',
  },
  unclosedQuote: {
    title: 'A quotation mark is never closed',
    message: 'It hides the rows after it. Remove it, or export the file again.',
  },
  durationUnitMissing: {
    title: 'The durations have no unit',
    message:
      'Rename the column to “Duration (min)”, “Duration (hours)” or “Duration (seconds)”, then choose the file again.',
  },
  noEntries: {
    title: 'No sleeps in this file',
    message:
      'Napling looks for “Sleep”, “Nap” or “Night” in the file’s type or activity column, and no row has one of those.',
  },
};

const SKIP_TEXTS: Record<SkipReason, string> = {
  missingStart: 'No start time',
  missingDate: 'No date',
  missingEnd: 'No end time or duration',
  missingActivity: 'No type of entry',
  missingChild: 'No child’s name',
  missingDayPeriod: 'Time without am or pm',
  invalidTime: 'Time not recognised',
  invalidDate: 'Not a date with a day, month and year',
  invalidDuration: 'Duration not recognised',
  invalidTimeZone: 'Unknown time zone',
  zeroDuration: 'No duration',
  notAfterStart: 'Ends before it starts',
  tooLong: `Longer than ${MAX_HOURS} hours`,
  tooLongWhenMerged: `Longer than ${MAX_HOURS} hours with the rows it overlaps`,
  feedTooLarge: 'Feed amount or length is too large',
  outOfRange: 'Too long ago',
  inFuture: 'In the future',
  repeatedFeed: 'Repeats another feed in the file',
  alreadyLogged: 'Already logged at that time',
};

const READ_FAILURE_TEXT: ProblemText = {
  title: 'This file couldn’t be opened',
  message: 'It may still be downloading, or not be a text file. Napling reads CSV (UTF-8).',
};

/** An error other than an `ImportError` comes from the device, which could not supply the text. */
export function describeImportError(error: unknown): ProblemText {
  if (!(error instanceof ImportError)) return READ_FAILURE_TEXT;
  const { code, lineNumber } = error;
  const { title, message } = ERROR_TEXTS[code];
  return { title: lineNumber === null ? title : `${title} on line ${lineNumber}`, message };
}

/** `No duration` or `Time not recognised: “lunch”`. */
export function describeSkip({ reason, cellText }: Skip): string {
  return cellText === undefined ? SKIP_TEXTS[reason] : `${SKIP_TEXTS[reason]}: “${cellText}”`;
}
