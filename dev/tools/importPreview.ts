import { getCoveredMin } from '@/app/domain/intervals';
import { getSum } from '@/app/domain/statistics';
import type { Instant } from '@/app/domain/time';
import { describeSkip } from '@/app/import/describeImport';
import type { ImportPreview } from '@/app/import/previewImport';
import { parseArgs } from 'node:util';

import { IMPORT_OPTIONS, parseImportAnswers } from './importOptions';
import { previewLogFile } from './previewLogFile';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--date-order day-first|month-first|year-first] [--child NAME] [--records]';

function summarizePreview(preview: ImportPreview): object {
  const { sessions, feeds, skippedRows } = preview;
  return {
    format: preview.formatName,
    sessionCount: sessions.length,
    napCount: sessions.filter((session) => session.kind === 'nap').length,
    nightCount: sessions.filter((session) => session.kind === 'night').length,
    feedCount: feeds.length,
    totalSleepMin: Math.round(getCoveredMin(sessions)),
    dateSpan: preview.dateSpan,
    mergedRowCount: preview.mergedRowCount,
    otherActivityRowCount: getSum(preview.otherActivities.map(({ rowCount }) => rowCount)),
    skippedRowCount: skippedRows.length,
    skippedRows: skippedRows.map((row) => ({
      lineNumber: row.lineNumber,
      reason: row.reason,
      message: describeSkip(row),
    })),
  };
}

function listRecords({ sessions, feeds }: ImportPreview): object {
  const formatInstant = (instant: Instant): string => new Date(instant).toISOString();
  return {
    sessions: sessions.map((session) => ({
      ...session,
      start: formatInstant(session.start),
      end: formatInstant(session.end),
    })),
    feeds: feeds.map((feed) => ({ ...feed, time: formatInstant(feed.time) })),
  };
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...IMPORT_OPTIONS, records: { type: 'boolean' } },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);

  const preview = await previewLogFile(path, parseImportAnswers(values));
  const output = { ...summarizePreview(preview), ...(values.records ? listRecords(preview) : {}) };
  console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
