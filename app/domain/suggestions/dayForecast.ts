import { type DurationRange, getMidpointMin } from '../baseline';
import { isLongOpenNap } from '../openSession';
import type { BabyLog, SleepKind } from '../records';
import { clampValue } from '../statistics';
import { addMinutes, getDayStart, type Instant, setMinuteOfDay } from '../time';
import { BEDTIME_TOLERANCE_MIN, getBedtimeRange } from './bedtime';
import {
  computeDailyPattern,
  type DailyPattern,
  estimateNapEnd,
  estimateNapStart,
  roundToEstimateStep,
} from './dailyPattern';
import { getGuidanceState } from './guidanceState';
import { getCurrentShiftMs } from './history';
import { DEFAULT_NIGHT_START_MINUTE } from '../timesOfDay';
import { createWindow, getWindowPhase } from './window';

/** An estimated sleep, rounded to 5 minutes. A night has no `end`. */
export interface ForecastEntry {
  kind: SleepKind;
  start: Instant;
  end: Instant | null;
}

function createBedtimeEntry(start: Instant): ForecastEntry {
  return { kind: 'night', start: roundToEstimateStep(start), end: null };
}

/** Today's mean bedtime, if there is one and it is still ahead. */
function forecastMeanBedtime({ bedtime }: DailyPattern, now: Instant): ForecastEntry[] {
  if (!bedtime) return [];
  const entry = createBedtimeEntry(setMinuteOfDay(now, Math.round(bedtime.meanBedtimeMinuteOfDay)));
  return entry.start > now ? [entry] : [];
}

/** Alternates the usual gap and the usual nap from `napEnd` until the evening of `today`. */
function forecastAfterNap(pattern: DailyPattern, napEnd: Instant, today: Instant): ForecastEntry[] {
  if (getDayStart(napEnd) !== today) return [];

  const { bedtime } = pattern;
  const bedtimeRange = bedtime && getBedtimeRange(bedtime, napEnd);
  if (bedtimeRange) return [createBedtimeEntry(addMinutes(napEnd, getMidpointMin(bedtimeRange)))];

  const start = estimateNapStart(pattern, napEnd);
  const latestNapMinute = bedtime
    ? Math.round(bedtime.meanBedtimeMinuteOfDay) - BEDTIME_TOLERANCE_MIN
    : DEFAULT_NIGHT_START_MINUTE;
  if (start >= setMinuteOfDay(today, latestNapMinute)) return forecastMeanBedtime(pattern, napEnd);

  const end = estimateNapEnd(pattern, start);
  return [{ kind: 'nap', start, end }, ...forecastAfterNap(pattern, end, today)];
}

function forecastDuringNap(
  pattern: DailyPattern,
  napStart: Instant,
  now: Instant,
): ForecastEntry[] {
  const napEnd = Math.max(now, estimateNapEnd(pattern, napStart));
  return forecastAfterNap(pattern, napEnd, getDayStart(now));
}

function forecastAfterWindow(
  pattern: DailyPattern,
  lastWake: Instant,
  range: DurationRange,
  now: Instant,
): ForecastEntry[] {
  const window = createWindow(lastWake, range);
  // The nap is late or unlogged, so later naps have nothing to be measured from.
  if (getWindowPhase(window, now) === 'passed') return forecastMeanBedtime(pattern, now);

  const usualStart = estimateNapStart(pattern, lastWake);
  const napStart = clampValue(usualStart, Math.max(now, window.start), window.end);
  return forecastDuringNap(pattern, napStart, now);
}

/** The forecast with `shiftMs` added to every instant, as it is in `DailyPattern`. */
function computeShiftedForecast(log: BabyLog, now: Instant, shiftMs: number): ForecastEntry[] {
  const state = getGuidanceState(log, now);
  if (state.type === 'asleep' && state.session.kind === 'nap') {
    const pattern = computeDailyPattern(log, state.session.start);
    if (!pattern || isLongOpenNap(state.session, now)) return [];
    return forecastDuringNap(pattern, state.session.start + shiftMs, now + shiftMs);
  }
  if (state.type === 'napWindow') {
    const pattern = computeDailyPattern(log, state.lastWake);
    if (!pattern) return [];
    const { range } = state.recommendation;
    return forecastAfterWindow(pattern, state.lastWake + shiftMs, range, now + shiftMs);
  }
  return [];
}

/**
 * The likely naps and bedtime that follow the running nap, or the nap that the window suggests.
 * Empty in the other guidance states, under 3 months of age, and until three days of naps are logged.
 */
export function computeDayForecast(log: BabyLog, now: Instant): ForecastEntry[] {
  const shiftMs = getCurrentShiftMs(log.sessions, now);
  return computeShiftedForecast(log, now, shiftMs).map(({ kind, start, end }) => ({
    kind,
    start: start - shiftMs,
    end: end === null ? null : end - shiftMs,
  }));
}
