import { getDurationMin } from '@/app/domain/intervals';
import { addMinutes, DAY_MS, getMinutesBetween, MINUTE_MS } from '@/app/domain/time';

import type { ImportedSession, SessionDraft } from './importedRecords';

// Wall-clock times, in minutes after midnight.
const NIGHT_END_MINUTE = 6 * 60;
const MORNING_END_MINUTE = 8 * 60;
const EARLIEST_INFERRED_BEDTIME_MINUTE = 17 * 60 + 30;
const NIGHT_START_MINUTE = 22 * 60;

const MIN_EVENING_DURATION_MIN = 120;
const MAX_NIGHT_GAP_MIN = 45;

/** On the clock where the session was logged, which need not be the device's. */
function getStartMinuteOfDay({ start, utcOffsetMin }: SessionDraft): number {
  return (addMinutes(start, utcOffsetMin) % DAY_MS) / MINUTE_MS;
}

function isNightByItself(draft: SessionDraft): boolean {
  if (draft.kind !== null) return draft.kind === 'night';
  const startMinute = getStartMinuteOfDay(draft);
  const durationMin = getDurationMin(draft);
  return (
    startMinute < NIGHT_END_MINUTE ||
    startMinute + durationMin > NIGHT_START_MINUTE ||
    (startMinute >= EARLIEST_INFERRED_BEDTIME_MINUTE && durationMin >= MIN_EVENING_DURATION_MIN)
  );
}

function isPartOfNight(
  draft: SessionDraft,
  previousNight: SessionDraft | undefined,
  nextNight: SessionDraft | undefined,
): boolean {
  const startMinute = getStartMinuteOfDay(draft);
  const gapMin = Math.min(
    getMinutesBetween(previousNight?.end ?? -Infinity, draft.start),
    getMinutesBetween(draft.end, nextNight?.start ?? Infinity),
  );
  return (
    (startMinute > EARLIEST_INFERRED_BEDTIME_MINUTE || startMinute < MORNING_END_MINUTE) &&
    gapMin <= MAX_NIGHT_GAP_MIN
  );
}

/** Gives a kind to each draft that has none. `drafts` must ascend by `start` without overlaps. */
export function inferKinds(drafts: readonly SessionDraft[]): ImportedSession[] {
  const nights = drafts.filter(isNightByItself);
  let nextNightIndex = 0;
  return drafts.map((draft) => {
    if (draft === nights[nextNightIndex]) {
      nextNightIndex += 1;
      return { ...draft, kind: 'night' };
    }
    const isNight = isPartOfNight(draft, nights[nextNightIndex - 1], nights[nextNightIndex]);
    return { ...draft, kind: draft.kind ?? (isNight ? 'night' : 'nap') };
  });
}
