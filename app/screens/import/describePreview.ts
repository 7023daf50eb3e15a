import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getSum } from '@/app/domain/statistics';
import { parseCalendarDate } from '@/app/domain/time';
import type { ProblemText } from '@/app/import/describeImport';
import type { LabelCount } from '@/app/import/groupRows';
import type { SkippedRow, SkipReason } from '@/app/import/importedRecords';
import type { DateSpan } from '@/app/import/previewImport';
import { formatCount } from '@/app/text/formatQuantity';
import { formatLongDate } from '@/app/text/formatTime';

const NAMED_ACTIVITY_COUNT = 3;

export interface SkipGroup {
  reason: SkipReason;
  rows: SkippedRow[];
}

/** `2 sleeps and 1 feed`, `2 sleeps` or `1 feed`. */
export function describeRecordCounts(sessionCount: number, feedCount: number): string {
  const sleeps = formatCount(sessionCount, 'sleep');
  const feeds = formatCount(feedCount, 'feed');
  if (feedCount === 0) return sleeps;
  return sessionCount === 0 ? feeds : `${sleeps} and ${feeds}`;
}

/** Always names the year, so that a wrong date order shows before anything is saved. */
export function describeDateSpan(span: DateSpan): string {
  const first = parseCalendarDate(span.first);
  const last = parseCalendarDate(span.last);
  if (first === last) return formatLongDate(first);
  const firstText = format(first, isSameYear(first, last) ? 'd MMM' : 'd MMM yyyy');
  return `${firstText} – ${format(last, 'd MMM yyyy')}`;
}

/** `274 rows: Diaper, Growth, Meds and 2 more`. */
export function describeOtherActivities(activities: readonly LabelCount[]): string {
  const names = activities.slice(0, NAMED_ACTIVITY_COUNT).map(({ label }) => label);
  const remainingCount = activities.length - names.length;
  const rowCount = getSum(activities.map((activity) => activity.rowCount));
  const text = `${formatCount(rowCount, 'row')}: ${names.join(', ')}`;
  return remainingCount === 0 ? text : `${text} and ${remainingCount} more`;
}

/** Why a file adds nothing. */
export function describeEmptyPreview(
  skippedRows: readonly SkippedRow[],
  babyName: string,
): ProblemText {
  return skippedRows.some(({ reason }) => reason === 'alreadyLogged')
    ? { title: 'Nothing new', message: `${babyName}’s log already covers these times.` }
    : { title: 'Nothing to import', message: 'Every row was skipped, for the reasons below.' };
}

/** The largest group comes first. */
export function groupSkippedRows(skippedRows: readonly SkippedRow[]): SkipGroup[] {
  return [...new Set(skippedRows.map((row) => row.reason))]
    .map((reason) => ({ reason, rows: skippedRows.filter((row) => row.reason === reason) }))
    .sort((first, second) => second.rows.length - first.rows.length);
}
