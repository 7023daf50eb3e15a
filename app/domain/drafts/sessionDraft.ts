import {
  type BabyLog,
  MAX_SESSION_DURATION_MIN,
  type SleepKind,
  type SleepSession,
} from '../records';
import { addCalendarDays, addMinutes, getDayStart, type Instant } from '../time';
import { getTravelOffsetMin, getTravelShiftMs, unshiftInstant } from '../travel';
import { inferDateAfter, inferDateBefore, isUnchanged, type PickedTime } from './pickedTime';
import { getDefaultInterval, inferSleepKind } from './sessionDefaults';
import type { SessionFields, SessionTimes } from '../validation/validateSession';

/** A session while it is being edited. What the user has not chosen is inferred from the rest. */
export interface SessionDraft {
  /** Instants, as they will be stored. */
  fields: SessionFields;
  travelOffsetMin: number | null;
  isNew: boolean;
  chosen: { kind?: boolean; startDate?: boolean; endDate?: boolean };
}

export function createSessionDraft(session: SleepSession): SessionDraft {
  const { kind, start, end, ease, mood, utcOffsetMin } = session;
  const travelOffsetMin = getTravelOffsetMin(start, utcOffsetMin);
  return { fields: { kind, start, end, ease, mood }, travelOffsetMin, isNew: false, chosen: {} };
}

/** A past sleep up to `end`. If `end` is before today, a picked start time stays on that day. */
export function createNewSessionDraft(log: BabyLog, end: Instant, now: Instant): SessionDraft {
  const interval = getDefaultInterval(log, end);
  return {
    fields: { ...interval, kind: inferSleepKind(interval), ease: null, mood: null },
    travelOffsetMin: null,
    isNew: true,
    chosen: { startDate: end < getDayStart(now) },
  };
}

function getShiftMs({ fields, travelOffsetMin }: SessionDraft): number {
  return getTravelShiftMs(fields.start, travelOffsetMin);
}

/** The times on the clock where the session was logged. */
export function getShownTimes(draft: SessionDraft): SessionTimes {
  const { start, end } = draft.fields;
  const shiftMs = getShiftMs(draft);
  return { start: start + shiftMs, end: end === null ? null : end + shiftMs };
}

export function getShownNow(draft: SessionDraft, now: Instant): Instant {
  return now + getShiftMs(draft);
}

export function setFields(draft: SessionDraft, patch: Partial<SessionFields>): SessionDraft {
  return { ...draft, fields: { ...draft.fields, ...patch } };
}

function markChosen(draft: SessionDraft, name: keyof SessionDraft['chosen']): SessionDraft {
  return { ...draft, chosen: { ...draft.chosen, [name]: true } };
}

export function setKind(draft: SessionDraft, kind: SleepKind): SessionDraft {
  return setFields(markChosen(draft, 'kind'), { kind });
}

/** Fits a new session's dates and kind to its times. A saved session changes only where edited. */
function inferUnchosenFields(draft: SessionDraft, now: Instant): SessionDraft {
  const { fields, chosen, isNew } = draft;
  if (!isNew || fields.end === null) return draft;

  const end = chosen.endDate ? fields.end : inferDateAfter(fields.end, fields.start);
  // A sleep that would end tomorrow is last night's.
  const isLastNight = getDayStart(end) > now && !chosen.startDate;
  const interval = isLastNight
    ? { start: addCalendarDays(fields.start, -1), end: addCalendarDays(end, -1) }
    : { start: fields.start, end };
  const kind = chosen.kind ? fields.kind : inferSleepKind(interval);
  return setFields(draft, { ...interval, kind });
}

/** The shown time that a picked start time is expected to precede. */
function getStartLimit(draft: SessionDraft, now: Instant): Instant {
  if (draft.isNew && !draft.chosen.endDate) return now;
  const { start, end } = draft.fields;
  return (end ?? Math.min(now, addMinutes(start, MAX_SESSION_DURATION_MIN))) + getShiftMs(draft);
}

export function setStart(previous: SessionDraft, picked: PickedTime, now: Instant): SessionDraft {
  const draft = picked.part === 'date' ? markChosen(previous, 'startDate') : previous;
  if (isUnchanged(picked, getShownTimes(draft).start)) return draft;

  const shownStart = draft.chosen.startDate
    ? picked.value
    : inferDateBefore(picked.value, getStartLimit(draft, now));
  const start = unshiftInstant(shownStart, draft.travelOffsetMin);
  return inferUnchosenFields(setFields(draft, { start }), now);
}

export function setEnd(previous: SessionDraft, picked: PickedTime, now: Instant): SessionDraft {
  const draft = picked.part === 'date' ? markChosen(previous, 'endDate') : previous;
  const shown = getShownTimes(draft);
  if (shown.end !== null && isUnchanged(picked, shown.end)) return draft;

  const shownEnd = draft.chosen.endDate ? picked.value : inferDateAfter(picked.value, shown.start);
  return inferUnchosenFields(setFields(draft, { end: shownEnd - getShiftMs(draft) }), now);
}
