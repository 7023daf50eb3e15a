import { getSum } from '@/app/domain/statistics';
import type { ProblemText } from '@/app/import/describeImport';
import type { LabelCount } from '@/app/import/groupRows';
import type { SkippedRow, SkipReason } from '@/app/import/importedRecords';
import { formatCount } from '@/app/text/formatQuantity';

const NAMED_ACTIVITY_COUNT = 3;

export interface SkipGroup {
  reason: SkipReason;
  rows: SkippedRow[];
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
