import type { Interval } from '../intervals';
import type { SleepKind } from '../records';
import { addMinutes, getMinuteOfDay, type Instant } from '../time';
import type { GuidanceState } from './guidanceState';
import { MAX_GAP_MIN } from './history';
import { EARLY_WAKE_MINUTE, LATEST_NIGHT_WAKE_MINUTE } from '../timesOfDay';

/** The window that is shown while the toggle is on `kind`. Start stores it on the new session. */
export function getSuggestedWindow(state: GuidanceState, kind: SleepKind): Interval | null {
  if (state.type === 'asleep' || state.type === 'noRecentWake') return null;
  return state.type === 'nightWaking' && kind === 'night' ? null : state.window;
}

function isEarlyMorningWake(wake: Instant): boolean {
  const minute = getMinuteOfDay(wake);
  return minute >= EARLY_WAKE_MINUTE && minute <= LATEST_NIGHT_WAKE_MINUTE;
}

/** When to notify about `state.window`. Null when the state has none, or that time has passed. */
export function getNotificationTime(
  state: GuidanceState,
  leadMin: number,
  now: Instant,
): Instant | null {
  if (state.type === 'asleep' || state.type === 'noRecentWake') return null;
  const time = addMinutes(state.window.start, -leadMin);
  if (state.type === 'nightWaking') {
    return isEarlyMorningWake(state.lastWake) && time > state.endsAt ? time : null;
  }
  return time > now ? time : null;
}

/** The next instant at which `state.type` or `state.phase` changes with nothing logged, if any. */
export function getNextGuidanceChange(state: GuidanceState, now: Instant): Instant | null {
  if (state.type === 'asleep' || state.type === 'noRecentWake') return null;
  const changes = [state.window.start, state.window.end, addMinutes(state.lastWake, MAX_GAP_MIN)];
  if (state.type === 'nightWaking') changes.push(state.endsAt);
  return Math.min(...changes.filter((change) => change > now));
}
