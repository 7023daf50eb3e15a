import { getChronologicalAge } from '../age';
import type { Baby } from '../records';
import type { DatedSession } from './datedSessions';
import { MAX_GAP_MIN } from '../suggestions/history';
import { addMinutes, getMinutesBetween, type Instant, offsetDay, setMinuteOfDay } from '../time';
import { DEFAULT_NIGHT_START_MINUTE, EARLY_WAKE_MINUTE, MORNING_START_MINUTE } from '../timesOfDay';

/** From this age a child can be awake for over 8 hours, so a long gap is not read as unlogged sleep. */
const NAPLESS_AGE_MONTHS = 24;

export type DayStatus =
  | 'empty'
  /** Today, or yesterday while its night is still going on. */
  | 'inProgress'
  /** The day holds a gap of over 8 hours. */
  | 'partlyLogged'
  /** The daytime is logged and the night is not. */
  | 'napsOnly'
  | 'complete';

/** Measured from the morning wake, or from 06:00 when no such wake is logged. */
function getLeadingGapMin({ dayStart, shifted, gapBeforeMin }: DatedSession): number {
  const previousWake = addMinutes(shifted.start, -gapBeforeMin);
  if (previousWake >= setMinuteOfDay(dayStart, EARLY_WAKE_MINUTE)) return gapBeforeMin;
  return getMinutesBetween(setMinuteOfDay(dayStart, MORNING_START_MINUTE), shifted.start);
}

/** A day without a night ends at 19:00. The gap after a morning wake belongs to the next day. */
function getTrailingGapMin(
  { dayStart, shifted, gapAfterMin }: DatedSession,
  hasNight: boolean,
): number {
  if (!hasNight) {
    return getMinutesBetween(shifted.end, setMinuteOfDay(dayStart, DEFAULT_NIGHT_START_MINUTE));
  }
  const isMorningWake = shifted.end >= setMinuteOfDay(offsetDay(dayStart, 1), EARLY_WAKE_MINUTE);
  return isMorningWake ? 0 : gapAfterMin;
}

/** `sessions` are those of one day, ascending by `start`. */
export function getDayStatus(
  sessions: readonly DatedSession[],
  baby: Baby,
  now: Instant,
): DayStatus {
  const [first, ...others] = sessions;
  if (!first) return 'empty';

  const nextMorning = setMinuteOfDay(offsetDay(first.dayStart, 1), MORNING_START_MINUTE);
  if (now < nextMorning || sessions.some(({ session }) => session.end === null)) {
    return 'inProgress';
  }

  const hasNight = sessions.some(({ session }) => session.kind === 'night');
  const lastEnding = sessions.reduce((latest, next) => (next.end > latest.end ? next : latest));
  const longestGapMin = Math.max(
    getLeadingGapMin(first),
    ...others.map(({ gapBeforeMin }) => gapBeforeMin),
    getTrailingGapMin(lastEnding, hasNight),
  );
  if (
    longestGapMin > MAX_GAP_MIN &&
    getChronologicalAge(baby, first.dayStart).months < NAPLESS_AGE_MONTHS
  ) {
    return 'partlyLogged';
  }
  return hasNight ? 'complete' : 'napsOnly';
}
