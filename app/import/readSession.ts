import { EASES, MOODS, SLEEP_KINDS, type SleepKind } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { validateSessionTimes } from '@/app/domain/validation/validateSession';
import { EASE_LABELS } from '@/app/text/labels';

import { normalizeLabel } from './cells/normalizeText';
import { KIND_PATTERNS } from './formats/importFormat';
import { isSkip, type SessionDraft, type Skip } from './importedRecords';
import type { ImportRow } from './importRow';
import type { RowTimes } from './readRowTimes';

function parseKind(cell = ''): SleepKind | null {
  const label = normalizeLabel(cell);
  return SLEEP_KINDS.find((kind) => KIND_PATTERNS[kind].test(label)) ?? null;
}

function parseNapFlag(cell = ''): SleepKind | null {
  if (/^(1(\.0+)?|true|yes)$/i.test(cell)) return 'nap';
  return /^(0(\.0+)?|false|no)$/i.test(cell) ? 'night' : null;
}

function readRatings({ cells }: ImportRow): Pick<SessionDraft, 'ease' | 'mood'> {
  const easeText = cells.ease?.toLowerCase();
  const moodText = cells.mood?.toLowerCase();
  return {
    ease:
      EASES.find((ease) => easeText === ease || easeText === EASE_LABELS[ease].toLowerCase()) ??
      null,
    mood: MOODS.find((mood) => moodText === mood) ?? null,
  };
}

export function readSession(row: ImportRow, times: RowTimes, now: Instant): SessionDraft | Skip {
  const { start, end, utcOffsetMin } = times;
  if (isSkip(end)) return end;
  if (end === start) return { reason: 'zeroDuration' };
  const errors = validateSessionTimes({ start, end }, { now });
  const reason = errors?.start ?? errors?.end;
  if (reason) return { reason };

  const { cells } = row;
  const kind = parseKind(cells.kind) ?? parseNapFlag(cells.isNap) ?? parseKind(cells.activity);
  return { kind, start, end, ...readRatings(row), utcOffsetMin };
}
