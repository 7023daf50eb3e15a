import { normalizeLabel } from './cells/normalizeText';
import type { ImportRow } from './importRow';

export interface LabelCount {
  label: string;
  rowCount: number;
}

/** Counts labels in order of first appearance, ignoring differences of case and punctuation. */
function countLabels(labels: readonly string[]): LabelCount[] {
  const counts = new Map<string, LabelCount>();
  for (const label of labels) {
    const key = normalizeLabel(label);
    const count = counts.get(key) ?? { label, rowCount: 0 };
    count.rowCount += 1;
    counts.set(key, count);
  }
  return [...counts.values()];
}

/** Only a sleep or feed with a time names a child, so a closing `Total` row does not. */
export function listChildren(rows: readonly ImportRow[]): LabelCount[] {
  return countLabels(
    rows
      .filter((row) => row.activity !== 'other' && row.start !== null)
      .map((row) => row.cells.child ?? '')
      .filter((child) => child !== ''),
  );
}

/** Rows that name no child stay, so that the preview can report them. */
export function filterRowsByChild(rows: readonly ImportRow[], childName: string): ImportRow[] {
  const childKey = normalizeLabel(childName);
  return rows.filter(({ cells }) => !cells.child || normalizeLabel(cells.child) === childKey);
}

/** The activities that Napling does not track, most frequent first. */
export function listOtherActivities(rows: readonly ImportRow[]): LabelCount[] {
  return countLabels(
    rows.filter((row) => row.activity === 'other').map((row) => row.cells.activity ?? ''),
  ).sort((first, second) => second.rowCount - first.rowCount);
}
