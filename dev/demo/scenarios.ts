import type { Baby, SleepKind } from '@/app/domain/records';
import { addMinutes, type Instant } from '@/app/domain/time';
import { parseISO } from 'date-fns/parseISO';

import type { Seed } from '@/dev/seedKeyValueStore';

import { generateHistory, type History, type HistoryOptions } from './generateHistory';

export interface Scenario {
  now: Instant;
  seed: Seed & History;
}

const parseDemoTime = (time: string): Instant => parseISO(`2027-01-09T${time}`).getTime();

const MILA: Baby = {
  id: '6f1c2a54-8d3e-4b7a-9c10-2e5f7a9b1c01',
  name: 'Mila',
  birthDate: '2026-08-02',
  premature: false,
  gestationalWeeks: null,
  useAdjustedAge: true,
  recommendationModel: 'standard',
  createdAt: Date.UTC(2026, 7, 10),
  updatedAt: Date.UTC(2026, 7, 10),
  deleted: false,
};

const THEO: Baby = {
  ...MILA,
  id: '6f1c2a54-8d3e-4b7a-9c10-2e5f7a9b1c02',
  name: 'Theo',
  createdAt: Date.UTC(2026, 7, 11),
};

const HANDOFF_NOTE =
  'Sleep sack is on the cot rail.\nThere’s a bottle in the fridge door.\nBack by 17:00.';

interface DemoOptions extends Partial<Pick<HistoryOptions, 'dayCount' | 'routine' | 'seed'>> {
  baby?: Partial<Baby>;
}

/** The history up to `endTime`, with the clock at `awakeMin` after its last wake. */
function createAwakeScenario(
  endTime: string,
  awakeMin: number,
  options: DemoOptions = {},
): Scenario {
  const baby = { ...MILA, ...options.baby };
  const history = generateHistory({
    babyId: baby.id,
    endTime: parseDemoTime(endTime),
    dayCount: 45,
    ...options,
  });
  const lastWake = history.sessions.at(-1)?.end ?? parseDemoTime(endTime);
  const settings = { selectedBabyId: baby.id, handoffNotes: { [baby.id]: HANDOFF_NOTE } };
  return { now: addMinutes(lastWake, awakeMin), seed: { babies: [baby], ...history, settings } };
}

/** The history up to `endTime`, with its last session of `kind` still open after `asleepMin`. */
function createAsleepScenario(
  endTime: string,
  kind: SleepKind,
  asleepMin: number,
  options?: DemoOptions,
): Scenario {
  const { seed } = createAwakeScenario(endTime, 0, options);
  const lastSession = seed.sessions.findLast((session) => session.kind === kind);
  if (!lastSession) throw new Error(`the history up to ${endTime} has no session of kind ${kind}`);
  const openSession = {
    ...lastSession,
    end: null,
    ease: null,
    mood: null,
    updatedAt: lastSession.start,
  };
  const sessions = [
    ...seed.sessions.filter((session) => session.start < openSession.start),
    openSession,
  ];
  const feeds = seed.feeds.filter((feed) => feed.time < openSession.start);
  return { now: addMinutes(openSession.start, asleepMin), seed: { ...seed, sessions, feeds } };
}

function createTwinsScenario(): Scenario {
  const { now, seed: mila } = createAwakeScenario('11:30', 150);
  const { seed: theo } = createAsleepScenario('15:00', 'nap', 0, { baby: THEO, seed: 7 });
  const sessions = [...mila.sessions, ...theo.sessions];
  return {
    now,
    seed: { ...mila, babies: [MILA, THEO], sessions, feeds: [...mila.feeds, ...theo.feeds] },
  };
}

const SCENARIOS = {
  'first-launch': () => ({
    now: parseDemoTime('09:40'),
    seed: { babies: [MILA], sessions: [], feeds: [] },
  }),
  'first-days': () => createAwakeScenario('11:30', 70, { dayCount: 2 }),
  upcoming: () => createAwakeScenario('11:30', 105),
  'window-open': () => createAwakeScenario('11:30', 140),
  'window-passed': () => createAwakeScenario('11:30', 230),
  bedtime: () => createAwakeScenario('18:30', 80),
  napping: () => createAsleepScenario('15:00', 'nap', 52),
  'long-nap': () => createAsleepScenario('15:00', 'nap', 260),
  'night-asleep': () => createAsleepScenario('08:00', 'night', 92),
  'night-waking': () => createAwakeScenario('02:30', 12),
  'open-over-16-hours': () => createAsleepScenario('15:00', 'nap', 18 * 60),
  twins: createTwinsScenario,
  'long-name': () =>
    createAwakeScenario('11:30', 105, {
      baby: { name: 'Maximiliana Wilhelmina Featherstonehaugh' },
    }),
  premature: () =>
    createAwakeScenario('11:30', 25, {
      dayCount: 20,
      routine: 'newborn',
      baby: { birthDate: '2026-10-09', premature: true, gestationalWeeks: 32 },
    }),
  newborn: () =>
    createAwakeScenario('14:00', 25, {
      dayCount: 13,
      routine: 'newborn',
      baby: { birthDate: '2026-12-26' },
    }),
  adaptive: () => createAwakeScenario('11:30', 105, { baby: { recommendationModel: 'adaptive' } }),
  year: () =>
    createAwakeScenario('11:30', 240, {
      dayCount: 400,
      routine: 'toddler',
      baby: { birthDate: '2025-02-01' },
    }),
} satisfies Record<string, () => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function createScenario(name: string): Scenario {
  const scenarioName = SCENARIO_NAMES.find((candidate) => candidate === name);
  if (!scenarioName)
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}, got ${name}`);
  return SCENARIOS[scenarioName]();
}
