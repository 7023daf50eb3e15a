import { getFeedsIn } from '@/app/domain/logQueries';
import type { BabyLog } from '@/app/domain/records';
import { type Instant, MINUTE_MS, truncateToMinute } from '@/app/domain/time';
import { validateSession } from '@/app/domain/validation/validateSession';

import type { DateOrder } from './cells/parseDate';
import {
  type ImportedFeed,
  type ImportedSession,
  isSkip,
  type Skip,
  type SkippedRow,
} from './importedRecords';
import type { ImportRow } from './importRow';
import { inferKinds } from './inferKinds';
import { mergeOverlaps, type SessionRow } from './mergeOverlaps';
import { forEachWithProgress, type ProgressListener } from './progress';
import { readFeed } from './readFeed';
import type { ImportFile } from './readImportFile';
import { readRowTimes, type RowTimes } from './readRowTimes';
import { readSession } from './readSession';
import { detectTimeConventions } from './timeConventions';

interface CollectOptions {
  dateOrder: DateOrder;
  requiresChild: boolean;
  log: BabyLog | undefined;
  now: Instant;
  onProgress: ProgressListener;
}

export interface CollectedRecords {
  /** Ascending by `start`. They overlap neither each other nor the log. */
  sessions: ImportedSession[];
  /** Ascending by `time`. */
  feeds: ImportedFeed[];
  /** Ascending by `lineNumber`. */
  skippedRows: SkippedRow[];
  /** The number of rows that became part of another row's session. */
  mergedRowCount: number;
}

/** Compares to the minute, because saving a file in a spreadsheet drops the seconds. */
function isFeedLogged(log: BabyLog, feed: ImportedFeed): boolean {
  const start = truncateToMinute(feed.time);
  return getFeedsIn(log.feeds, { start, end: start + MINUTE_MS }).some(
    (loggedFeed) => loggedFeed.type === feed.type,
  );
}

/** Every sleep or feed row becomes a record, merges into one, or is skipped with a reason. */
export async function collectRecords(
  file: ImportFile,
  { dateOrder, requiresChild, log, now, onProgress }: CollectOptions,
): Promise<CollectedRecords> {
  const rows = file.rows.filter((row) => row.activity !== 'other');
  const conventions = detectTimeConventions(file, dateOrder);
  const sessionRows: SessionRow[] = [];
  const feedsByKey = new Map<string, ImportedFeed>();
  const skippedRows: SkippedRow[] = [];

  function addSession(row: ImportRow, times: RowTimes): Skip | null {
    const draft = readSession(row, times, now);
    if (isSkip(draft)) return draft;
    if (log && validateSession(draft, { log, now })?.overlap) return { reason: 'alreadyLogged' };
    sessionRows.push({ row, draft });
    return null;
  }

  function addFeed(row: ImportRow, times: RowTimes): Skip | null {
    const feed = readFeed(row, times, file, now);
    if (isSkip(feed)) return feed;
    if (log && isFeedLogged(log, feed)) return { reason: 'alreadyLogged' };
    const key = [feed.time, feed.type, feed.amountMl, feed.durationMin].join();
    if (feedsByKey.has(key)) return { reason: 'repeatedFeed' };
    feedsByKey.set(key, feed);
    return null;
  }

  function addRow(row: ImportRow): Skip | null {
    const times = readRowTimes(row, conventions);
    if (isSkip(times)) return times;
    if (row.activity === 'missing') return { reason: 'missingActivity' };
    if (requiresChild && !row.cells.child) return { reason: 'missingChild' };
    return row.activity === 'sleep' ? addSession(row, times) : addFeed(row, times);
  }

  function skipRow({ lineNumber, cells, start }: ImportRow, skip: Skip): void {
    const startCells = start?.dateText ? [cells.start] : [cells.startDate, cells.start];
    skippedRows.push({ lineNumber, startText: startCells.join(' ').trim(), ...skip });
  }

  await forEachWithProgress(
    rows,
    (row) => {
      const skip = addRow(row);
      if (skip) skipRow(row, skip);
    },
    onProgress,
  );

  const { drafts, rejectedRows } = mergeOverlaps(sessionRows);
  for (const row of rejectedRows) skipRow(row, { reason: 'tooLongWhenMerged' });
  return {
    sessions: inferKinds(drafts),
    feeds: [...feedsByKey.values()].sort((first, second) => first.time - second.time),
    skippedRows: skippedRows.sort((first, second) => first.lineNumber - second.lineNumber),
    mergedRowCount: sessionRows.length - drafts.length - rejectedRows.length,
  };
}
