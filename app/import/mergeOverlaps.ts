import { MAX_SESSION_DURATION_MIN } from '@/app/domain/records';
import { mergeSessionFields } from '@/app/domain/sessionConflicts';
import { getMinutesBetween } from '@/app/domain/time';

import type { SessionDraft } from './importedRecords';
import type { ImportRow } from './importRow';

export interface SessionRow {
  row: ImportRow;
  draft: SessionDraft;
}

interface MergeResult {
  /** Ascending by `start`, without overlaps. */
  drafts: SessionDraft[];
  /** Rows left out because merging them would pass the longest duration. */
  rejectedRows: ImportRow[];
}

function mergeDrafts(earlier: SessionDraft, later: SessionDraft): SessionDraft {
  const kind = later.kind === 'night' ? 'night' : (earlier.kind ?? later.kind);
  return { ...earlier, ...mergeSessionFields(earlier, later), kind };
}

/** Joins rows that overlap. Rows that only touch stay separate. */
export function mergeOverlaps(rows: readonly SessionRow[]): MergeResult {
  const drafts: SessionDraft[] = [];
  const rejectedRows: ImportRow[] = [];
  const sortedRows = [...rows].sort((first, second) => first.draft.start - second.draft.start);
  for (const { row, draft } of sortedRows) {
    const previous = drafts.at(-1);
    if (!previous || draft.start >= previous.end) {
      drafts.push(draft);
    } else if (getMinutesBetween(previous.start, draft.end) > MAX_SESSION_DURATION_MIN) {
      rejectedRows.push(row);
    } else {
      drafts[drafts.length - 1] = mergeDrafts(previous, draft);
    }
  }
  return { drafts, rejectedRows };
}
