import type { Feed, FeedType, SleepKind, SleepSession } from '@/app/domain/records';
import {
  addCalendarDays,
  addMinutes,
  getUtcOffsetMin,
  type Instant,
  setMinuteOfDay,
} from '@/app/domain/time';
import { v5 as createNamedUuid } from 'uuid';

import { createRandom, type Random } from './random';

interface Routine {
  wakeMinuteOfDay: number;
  naps: { gapMin: number; durationMin: number }[];
  preBedtimeGapMin: number;
  /** The night's stretches before the last one, which runs until the morning. */
  nightStretchesMin: number[];
}

const ROUTINES = {
  newborn: {
    wakeMinuteOfDay: 7 * 60,
    naps: [85, 50, 110, 45, 90, 40, 35].map((durationMin) => ({ gapMin: 55, durationMin })),
    preBedtimeGapMin: 50,
    nightStretchesMin: [140, 110, 90],
  },
  infant: {
    wakeMinuteOfDay: 6 * 60 + 45,
    naps: [
      { gapMin: 135, durationMin: 75 },
      { gapMin: 150, durationMin: 85 },
      { gapMin: 145, durationMin: 35 },
    ],
    preBedtimeGapMin: 140,
    nightStretchesMin: [330, 170],
  },
  toddler: {
    wakeMinuteOfDay: 7 * 60,
    naps: [{ gapMin: 320, durationMin: 120 }],
    preBedtimeGapMin: 310,
    nightStretchesMin: [],
  },
} satisfies Record<string, Routine>;

export interface HistoryOptions {
  babyId: string;
  /** Only sessions that have ended by this instant, and feeds before it, are returned. */
  endTime: Instant;
  dayCount: number;
  routine?: keyof typeof ROUTINES;
  seed?: number;
}

export interface History {
  sessions: SleepSession[];
  feeds: Feed[];
}

interface PlannedSleep {
  kind: SleepKind;
  start: Instant;
  end: Instant;
}

/** The sleeps between one morning's wake and the next. */
function planDay(
  routine: Routine,
  wake: Instant,
  nextWake: Instant,
  random: Random,
): PlannedSleep[] {
  const sleeps: PlannedSleep[] = [];
  let lastWake = wake;
  const addSleep = (kind: SleepKind, gapMin: number, durationMin: number): void => {
    const start = addMinutes(lastWake, random.getIntegerAround(gapMin, 0.12 * gapMin));
    lastWake = addMinutes(start, random.getIntegerAround(durationMin, 0.18 * durationMin));
    sleeps.push({ kind, start, end: lastWake });
  };

  routine.naps.forEach((nap) => addSleep('nap', nap.gapMin, nap.durationMin));
  let gapMin = routine.preBedtimeGapMin;
  for (const durationMin of routine.nightStretchesMin) {
    if (random.getFraction() < 0.8) {
      addSleep('night', gapMin, durationMin);
      gapMin = 20;
    }
  }
  sleeps.push({ kind: 'night', start: addMinutes(lastWake, gapMin), end: nextWake });
  return sleeps.filter((sleep) => sleep.start < sleep.end && sleep.end <= nextWake);
}

function createSession(babyId: string, sleep: PlannedSleep, random: Random): SleepSession {
  const windowStart = addMinutes(sleep.start, random.getIntegerAround(-20, 18));
  return {
    id: createNamedUuid(`session ${sleep.start}`, babyId),
    babyId,
    ...sleep,
    ease: random.pickItem(['easy', 'easy', 'easy', 'effort', null]),
    mood: random.pickItem(['calm', 'calm', 'calm', 'fussy', null]),
    source: 'tap',
    suggestedWindowStart: sleep.kind === 'nap' ? windowStart : null,
    suggestedWindowEnd: sleep.kind === 'nap' ? addMinutes(windowStart, 40) : null,
    utcOffsetMin: getUtcOffsetMin(sleep.start),
    updatedAt: sleep.end,
    deleted: false,
  };
}

function createFeed(babyId: string, time: Instant, random: Random): Feed {
  const type = random.pickItem<FeedType>(['breastLeft', 'breastRight', 'bottle']);
  return {
    id: createNamedUuid(`feed ${time}`, babyId),
    babyId,
    time,
    type,
    amountMl: type === 'bottle' ? random.getIntegerAround(14, 3) * 10 : null,
    durationMin: type === 'bottle' ? null : random.getIntegerAround(10, 3),
    utcOffsetMin: getUtcOffsetMin(time),
    updatedAt: time,
    deleted: false,
  };
}

/** A made-up history that is the same for the same options. The default routine gives about 5.5 sessions and feeds a day. */
export function generateHistory(options: HistoryOptions): History {
  const { babyId, endTime, dayCount, seed = 1 } = options;
  const routine: Routine = ROUTINES[options.routine ?? 'infant'];
  const random = createRandom(seed);
  const planWake = (dayOffset: number): Instant =>
    setMinuteOfDay(
      addCalendarDays(endTime, dayOffset),
      random.getIntegerAround(routine.wakeMinuteOfDay, 20),
    );

  const sleeps: PlannedSleep[] = [];
  let wake = planWake(-dayCount);
  for (let dayOffset = -dayCount; dayOffset <= 0; dayOffset += 1) {
    const nextWake = planWake(dayOffset + 1);
    sleeps.push(...planDay(routine, wake, nextWake, random));
    wake = nextWake;
  }

  const endedSleeps = sleeps.filter((sleep) => sleep.end <= endTime);
  return {
    sessions: endedSleeps.map((sleep) => createSession(babyId, sleep, random)),
    feeds: endedSleeps
      .map((sleep) => createFeed(babyId, addMinutes(sleep.end, 5), random))
      .filter((feed) => feed.time <= endTime),
  };
}
