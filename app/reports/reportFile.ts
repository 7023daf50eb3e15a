import type { BabyLog } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import { getSum } from '@/app/domain/statistics';
import { countDays, type DayRange } from '@/app/domain/summaries/dayRange';
import { summarizeDays } from '@/app/domain/summaries/daySummary';
import type { Instant } from '@/app/domain/time';
import type { ExportedFile, FileSharing } from '@/app/services/fileSharing';

import { createCsvReport, selectCsvSessions } from './csvReport';
import { createReportHtml } from './pdf/reportHtml';
import type { ReportOptions } from './pdf/reportOptions';
import { createReportFileName } from './reportFileName';
import { trimToHistory } from './reportRange';

export const MAX_PDF_YEAR_COUNT = 3;

export type ReportFormat = 'pdf' | 'csv';

export interface ReportRequest {
  log: BabyLog;
  range: DayRange;
  format: ReportFormat;
}

export interface ReportContents {
  sessionCount: number;
  feedCount: number;
}

export type ReportErrorCode = 'emptyRange' | 'rangeTooLong';

function countContents({ log, range, format }: ReportRequest, now: Instant): ReportContents {
  if (format === 'csv') return { sessionCount: selectCsvSessions(log, range).length, feedCount: 0 };
  const days = summarizeDays(log, trimToHistory(range, log), now);
  return {
    sessionCount: getSum(days.map(({ sessions }) => sessions.length)),
    feedCount: getSum(days.map(({ feeds }) => feeds.length)),
  };
}

/** What the report would hold, or why it cannot be made. */
export function validateReportRequest(
  request: ReportRequest,
  now: Instant,
): Result<ReportContents, ReportErrorCode> {
  const { log, range, format } = request;
  if (format === 'pdf' && countDays(trimToHistory(range, log)) > MAX_PDF_YEAR_COUNT * 366) {
    return { ok: false, error: 'rangeTooLong' };
  }
  const contents = countContents(request, now);
  const isEmpty = contents.sessionCount === 0 && contents.feedCount === 0;
  return isEmpty ? { ok: false, error: 'emptyRange' } : { ok: true, value: contents };
}

export function writeReportFile(
  fileSharing: FileSharing,
  { log, range, format }: ReportRequest,
  options: ReportOptions,
): Promise<ExportedFile> {
  const name = createReportFileName(log.baby.name, range, format);
  return format === 'pdf'
    ? fileSharing.writePdfFile(name, createReportHtml(log, range, options))
    : fileSharing.writeTextFile(name, 'text/csv', createCsvReport(log, range));
}
