import type { DurationRange } from '@/app/domain/baseline';
import type { SleepKind } from '@/app/domain/records';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { NightProgress } from '@/app/domain/suggestions/night';
import type { Recommendation } from '@/app/domain/suggestions/recommendation';
import { getMinutesBetween, type Instant } from '@/app/domain/time';

import { formatMinuteRange } from './formatDurationRange';
import { formatCount, formatDuration, formatElapsed } from './formatQuantity';
import { type ClockFormat, formatTime, formatTimeRange } from './formatTime';
import { FEED_TYPE_LABELS } from './labels';

export interface GuidanceText {
  /** `Awake for 1 h 53 m`. */
  headline: string;
  /** `Next nap`. */
  label: string;
  /** `13:05 – 13:45`. */
  value: string;
  /** `Opens in 17 min`. */
  hint: string;
  /** `from 31 recent naps`, to follow `hint` after ` · `. Null when `value` is not a suggestion. */
  basis: string | null;
}

interface GuidanceTextOptions {
  now: Instant;
  clockFormat: ClockFormat;
  /** The position of the nap/night toggle. Defaults to `state.defaultKind`. */
  kind?: SleepKind;
}

type AsleepState = Extract<GuidanceState, { type: 'asleep' }>;
type RecentWakeState = Extract<GuidanceState, { lastWake: Instant }>;
type GuidanceBody = Omit<GuidanceText, 'headline'>;

const NEXT_SLEEP_LABELS: Record<SleepKind, string> = { nap: 'Next nap', night: 'Next sleep' };

function describeBasis({ sampleCount }: Recommendation): string {
  return sampleCount === 0
    ? 'typical for this age'
    : `from ${formatCount(sampleCount, 'recent nap')}`;
}

function describeNight(
  night: NightProgress,
  wakings: string,
  clockFormat: ClockFormat,
): GuidanceBody {
  const parts = [wakings];
  if (night.lastFeed) {
    const { time, type } = night.lastFeed;
    parts.push(
      `last feed ${formatTime(time, clockFormat)}, ${FEED_TYPE_LABELS[type].toLowerCase()}`,
    );
  }
  const value = formatDuration(night.sleepMin);
  return { label: 'Tonight so far', value, hint: parts.join(' · '), basis: null };
}

function describeUsualNap(duration: DurationRange | null): string {
  if (!duration) return 'The next window appears after this nap';
  return duration.lowMin === duration.highMin
    ? `Naps at this time last about ${formatDuration(duration.lowMin)}`
    : `Naps at this time usually last ${formatMinuteRange(duration)}`;
}

function describeSleep(state: AsleepState, now: Instant, clockFormat: ClockFormat): GuidanceBody {
  const { session, night } = state;
  if (night) {
    const wakings =
      night.wakingCount === 0 ? 'No wakings' : formatCount(night.wakingCount, 'waking');
    return describeNight({ ...night, sleepMin: Math.floor(night.sleepMin) }, wakings, clockFormat);
  }
  const hint = describeUsualNap(state.usualNapDuration);
  return { label: 'Nap so far', value: formatElapsed(session.start, now), hint, basis: null };
}

function describePhase({ phase, window }: RecentWakeState, now: Instant): string {
  if (phase === 'open') return 'Open now';
  if (phase === 'passed') return 'Window has passed';
  return `Opens in ${formatDuration(Math.ceil(getMinutesBetween(now, window.start)))}`;
}

/** The range as a duration, for when there is no wake to measure it from. */
function describeRangeAfterWaking(recommendation: Recommendation): GuidanceBody {
  return {
    label: NEXT_SLEEP_LABELS.nap,
    value: formatMinuteRange(recommendation.range),
    hint: 'after waking',
    basis: describeBasis(recommendation),
  };
}

/** The one wording of a guidance state, for every surface that shows it. */
export function describeGuidance(
  state: GuidanceState,
  { now, clockFormat, kind = state.defaultKind }: GuidanceTextOptions,
): GuidanceText {
  if (state.type === 'asleep') {
    const headline = `Asleep since ${formatTime(state.session.start, clockFormat)}`;
    return { headline, ...describeSleep(state, now, clockFormat) };
  }
  if (state.type === 'noRecentWake') {
    return { headline: 'Awake', ...describeRangeAfterWaking(state.recommendation) };
  }

  const headline = `Awake for ${formatElapsed(state.lastWake, now)}`;
  if (state.type === 'nightWaking' && kind === 'night') {
    const waking = `Woke ${formatTime(state.lastWake, clockFormat)}`;
    return { headline, ...describeNight(state.night, waking, clockFormat) };
  }

  const value = formatTimeRange(state.window, clockFormat);
  const hint = describePhase(state, now);
  if (state.type === 'bedtimeWindow') {
    const basis = `from ${formatCount(state.eveningCount, 'evening')}`;
    return { headline, label: 'Bedtime', value, hint, basis };
  }
  const basis = describeBasis(state.recommendation);
  return { headline, label: NEXT_SLEEP_LABELS[kind], value, hint, basis };
}
