import { type BabyLog, MAX_SESSION_DURATION_MIN, type SleepKind } from '@/app/domain/records';
import { getNextGuidanceChange } from '@/app/domain/suggestions/guidanceQueries';
import { getGuidanceState, type GuidanceState } from '@/app/domain/suggestions/guidanceState';
import { addMinutes, type Instant } from '@/app/domain/time';
import type { WidgetEntry, WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';
import { describeGuidance } from '@/app/text/describeGuidance';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';

// A system can redraw a widget late, so this wording stays true as it ages: it gives times of day,
// and never says "next" or "in 17 min".

type AwakeState = Exclude<GuidanceState, { type: 'asleep' }>;

export interface WidgetOptions {
  now: Instant;
  clockFormat: ClockFormat;
}

const SLEEP_HEADLINES: Record<SleepKind, string> = { nap: 'Napping', night: 'Night sleep' };

export function createSetupEntry(now: Instant): WidgetEntry {
  return {
    start: now,
    scene: 'awake',
    headline: 'Not set up yet',
    label: 'Welcome',
    value: 'Add your baby',
    hint: 'Tap to get started',
    sleepStart: null,
  };
}

export function createAsleepEntry(
  session: { kind: SleepKind; start: Instant },
  { now, clockFormat }: WidgetOptions,
): WidgetEntry {
  return {
    start: now,
    scene: 'asleep',
    headline: SLEEP_HEADLINES[session.kind],
    label: 'Asleep since',
    value: formatTime(session.start, clockFormat),
    hint: 'Open Napling to end',
    sleepStart: session.start,
  };
}

function createAwakeEntry(state: AwakeState, { now, clockFormat }: WidgetOptions): WidgetEntry {
  const { label, value, hint, basis } = describeGuidance(state, { now, clockFormat });
  const entry = { start: now, scene: 'awake', value, hint, sleepStart: null } as const;
  if (state.type === 'noRecentWake') return { ...entry, headline: 'Awake', label: 'Nap window' };

  const headline = `Awake since ${formatTime(state.lastWake, clockFormat)}`;
  if (state.type === 'nightWaking') {
    const { lastFeed } = state.night;
    const feedHint = lastFeed ? `Last feed ${formatTime(lastFeed.time, clockFormat)}` : 'of sleep';
    return { ...entry, scene: 'nightWaking', headline, label, hint: feedHint };
  }

  const phaseHints = {
    upcoming: basis ?? '',
    open: `Open until ${formatTime(state.window.end, clockFormat)}`,
    passed: hint,
  };
  const windowLabel = state.type === 'bedtimeWindow' ? label : 'Nap window';
  return { ...entry, headline, label: windowLabel, hint: phaseHints[state.phase] };
}

/** The entry for `now`, then one for each change that happens with nothing more logged. */
export function createWidgetEntries(
  log: BabyLog,
  options: WidgetOptions,
): WidgetSnapshot['entries'] {
  const { now } = options;
  const state = getGuidanceState(log, now);
  if (state.type === 'asleep') {
    const entry = createAsleepEntry(state.session, options);
    const limit = addMinutes(state.session.start, MAX_SESSION_DURATION_MIN);
    const beyondLimit = { ...entry, headline: 'Over 16 h ago', sleepStart: null };
    return now < limit ? [entry, { ...beyondLimit, start: limit }] : [beyondLimit];
  }

  const entry = createAwakeEntry(state, options);
  const nextChange = getNextGuidanceChange(state, now);
  if (nextChange === null) return [entry];
  return [entry, ...createWidgetEntries(log, { ...options, now: nextChange })];
}
