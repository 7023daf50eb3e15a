import type { ClosedSession, Feed, SleepKind } from '@/app/domain/records';

export type ImportedSession = Pick<ClosedSession, 'kind' | 'start' | 'end' | 'ease' | 'mood'> & {
  utcOffsetMin: number;
};

/** A sleep as its row states it. `kind` is null when the file gives none. */
export type SessionDraft = Omit<ImportedSession, 'kind'> & { kind: SleepKind | null };

export type ImportedFeed = Pick<Feed, 'time' | 'type' | 'amountMl' | 'durationMin'> & {
  utcOffsetMin: number;
};

export type SkipReason =
  | 'missingStart'
  | 'missingDate'
  | 'missingEnd'
  | 'missingActivity'
  | 'missingChild'
  | 'missingDayPeriod'
  | 'invalidTime'
  | 'invalidDate'
  | 'invalidDuration'
  | 'invalidTimeZone'
  | 'zeroDuration'
  | 'notAfterStart'
  | 'tooLong'
  | 'tooLongWhenMerged'
  | 'feedTooLarge'
  | 'outOfRange'
  | 'inFuture'
  | 'repeatedFeed'
  | 'alreadyLogged';

export interface Skip {
  reason: SkipReason;
  /** The cell that could not be read. */
  cellText?: string;
}

export interface SkippedRow extends Skip {
  lineNumber: number;
  /** The row's start as the file spells it, by which a parent can recognise the row. */
  startText: string;
}

export function isSkip<T>(value: T | Skip): value is Skip {
  return typeof value === 'object' && value !== null && 'reason' in value;
}
