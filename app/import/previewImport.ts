import type { BabyLog } from '@/app/domain/records';
import { type CalendarDate, type Instant, toCalendarDate } from '@/app/domain/time';
import { getTravelShiftMs } from '@/app/domain/travel';

import type { DateOrder } from './cells/parseDate';
import { type CollectedRecords, collectRecords } from './collectRecords';
import { type DateOrderQuestion, detectDateOrder } from './detectDateOrder';
import { filterRowsByChild, type LabelCount, listChildren, listOtherActivities } from './groupRows';
import type { ProgressListener } from './progress';
import type { ImportFile } from './readImportFile';

export interface ImportAnswers {
  childName?: string;
  dateOrder?: DateOrder;
}

export interface PreviewOptions extends ImportAnswers {
  now: Instant;
  /** The log that receives the import. Rows that it already holds are skipped. */
  log?: BabyLog;
  onProgress?: ProgressListener;
}

export interface ChildQuestion {
  type: 'childQuestion';
  children: readonly LabelCount[];
}

/** The local dates on which the first and last records start. */
export interface DateSpan {
  first: CalendarDate;
  last: CalendarDate;
}

export interface ImportPreview extends CollectedRecords {
  type: 'preview';
  formatName: string;
  /** Null when there is no record to add. */
  dateSpan: DateSpan | null;
  otherActivities: readonly LabelCount[];
}

export type PreviewResult = ChildQuestion | DateOrderQuestion | ImportPreview;

function getDateSpan({ sessions, feeds }: CollectedRecords): DateSpan | null {
  const dates = [sessions[0], sessions.at(-1), feeds[0], feeds.at(-1)]
    .filter((record) => record !== undefined)
    .map((record) => {
      const instant = 'start' in record ? record.start : record.time;
      return toCalendarDate(instant + getTravelShiftMs(instant, record.utcOffsetMin));
    })
    .sort();
  const [first, last] = [dates[0], dates.at(-1)];
  return first && last ? { first, last } : null;
}

/**
 * The second stage of an import. It writes nothing. When the result is a question, call it again
 * with the answer in `options`.
 */
export async function previewImport(
  file: ImportFile,
  options: PreviewOptions,
): Promise<PreviewResult> {
  const { childName, log, now, onProgress = () => {} } = options;
  const children = listChildren(file.rows);
  const requiresChild = children.length > 1;
  if (requiresChild && childName === undefined) return { type: 'childQuestion', children };

  const dateOrder = options.dateOrder ?? detectDateOrder(file.rows, now);
  if (typeof dateOrder !== 'string') return dateOrder;

  const rows = childName === undefined ? file.rows : filterRowsByChild(file.rows, childName);
  const records = await collectRecords(
    { ...file, rows },
    { dateOrder, requiresChild, log, now, onProgress },
  );
  return {
    type: 'preview',
    formatName: file.format.name,
    dateSpan: getDateSpan(records),
    otherActivities: listOtherActivities(rows),
    ...records,
  };
}
