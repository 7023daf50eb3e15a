import type { DurationRange } from '../baseline';
import type { Interval } from '../intervals';
import type { BabyLog, ClosedSession, SleepKind, SleepSession } from '../records';
import { addMinutes, getMinuteOfDay, type Instant, setMinuteOfDay } from '../time';
import { shiftSession } from '../travel';
import { computeBedtimePattern, getBedtimeRange } from './bedtime';
import { getRecentlyEndedSession } from './history';
import { computeUsualNapDuration } from './napDuration';
import { getNightProgress, getNightWakingEnd, type NightProgress } from './night';
import { computeRecommendation, getReferenceTime, type Recommendation } from './recommendation';
import {
  DEFAULT_NIGHT_END_MINUTE,
  DEFAULT_NIGHT_START_MINUTE,
  EVENING_START_MINUTE,
} from '../timesOfDay';
import { createWindow, getWindowPhase, type WindowPhase } from './window';

/** The toggle defaults to night from this long before the bedtime window opens. */
const BEDTIME_TOGGLE_LEAD_MIN = 60;

interface AsleepState {
  type: 'asleep';
  defaultKind: SleepKind;
  session: SleepSession;
  /** Null during a nap. */
  night: NightProgress | null;
  /** Null at night, and until enough naps are logged at this time of day. */
  usualNapDuration: DurationRange | null;
}

interface NoRecentWakeState {
  type: 'noRecentWake';
  defaultKind: SleepKind;
  recommendation: Recommendation;
}

interface RecentWakeFields {
  defaultKind: SleepKind;
  /** Slightly after `now` when a partner's clock is fast. */
  lastWake: Instant;
  window: Interval;
  phase: WindowPhase;
}

/** `window` is the nap window, which applies if this wake starts the day. */
interface NightWakingState extends RecentWakeFields {
  type: 'nightWaking';
  recommendation: Recommendation;
  night: NightProgress;
  endsAt: Instant;
}

interface BedtimeWindowState extends RecentWakeFields {
  type: 'bedtimeWindow';
  eveningCount: number;
}

interface NapWindowState extends RecentWakeFields {
  type: 'napWindow';
  recommendation: Recommendation;
}

export type GuidanceState =
  AsleepState | NoRecentWakeState | NightWakingState | BedtimeWindowState | NapWindowState;

function getKindByTimeOfDay(now: Instant): SleepKind {
  const minute = getMinuteOfDay(now);
  const isNight = minute >= DEFAULT_NIGHT_START_MINUTE || minute < DEFAULT_NIGHT_END_MINUTE;
  return isNight ? 'night' : 'nap';
}

function getAsleepState(log: BabyLog, session: SleepSession, now: Instant): AsleepState {
  const isNap = session.kind === 'nap';
  return {
    type: 'asleep',
    defaultKind: session.kind,
    session,
    night: isNap ? null : getNightProgress(log, session, now),
    usualNapDuration: isNap ? computeUsualNapDuration(log, session.start) : null,
  };
}

function getNoRecentWakeState(log: BabyLog, now: Instant): NoRecentWakeState {
  const recommendation = computeRecommendation(log, getReferenceTime(log, now));
  return { type: 'noRecentWake', defaultKind: getKindByTimeOfDay(now), recommendation };
}

function getNapWindowState(log: BabyLog, lastWake: Instant, now: Instant): NapWindowState {
  const recommendation = computeRecommendation(log, lastWake);
  const window = { start: recommendation.windowStart, end: recommendation.windowEnd };
  const phase = getWindowPhase(window, now);
  const defaultKind = getKindByTimeOfDay(now);
  return { type: 'napWindow', defaultKind, lastWake, window, phase, recommendation };
}

function findNightWakingState(
  log: BabyLog,
  lastSession: ClosedSession,
  now: Instant,
): NightWakingState | null {
  const endsAt = getNightWakingEnd(lastSession);
  if (endsAt === null || now >= endsAt) return null;
  return {
    ...getNapWindowState(log, lastSession.end, now),
    type: 'nightWaking',
    defaultKind: 'night',
    night: getNightProgress(log, lastSession, now),
    endsAt,
  };
}

function findBedtimeWindowState(
  log: BabyLog,
  lastSession: ClosedSession,
  now: Instant,
): BedtimeWindowState | null {
  const lastWake = lastSession.end;
  const pattern = lastSession.kind === 'nap' ? computeBedtimePattern(log, lastWake) : null;
  const range = pattern && getBedtimeRange(pattern, shiftSession(lastSession).end);
  if (!pattern || !range) return null;

  const window = createWindow(lastWake, range);
  const nightDefaultStart = Math.max(
    setMinuteOfDay(lastWake, EVENING_START_MINUTE),
    addMinutes(window.start, -BEDTIME_TOGGLE_LEAD_MIN),
  );
  return {
    type: 'bedtimeWindow',
    defaultKind: now >= nightDefaultStart ? 'night' : 'nap',
    lastWake,
    window,
    phase: getWindowPhase(window, now),
    eveningCount: pattern.eveningCount,
  };
}

/** What comes next for the baby. Home, Handoff, the widget and notifications all read it. */
export function getGuidanceState(log: BabyLog, now: Instant): GuidanceState {
  if (log.openSession) return getAsleepState(log, log.openSession, now);

  const lastSession = getRecentlyEndedSession(log.sessions, now);
  if (!lastSession) return getNoRecentWakeState(log, now);

  return (
    findNightWakingState(log, lastSession, now) ??
    findBedtimeWindowState(log, lastSession, now) ??
    getNapWindowState(log, lastSession.end, now)
  );
}
