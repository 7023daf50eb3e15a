import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'node:crypto';

import type { Baby, BabyLog, Feed, SleepSession } from '@/app/domain/records';
import { getUtcOffsetMin, type Instant } from '@/app/domain/time';

export const BABY_ID = '00000000-0000-4000-8000-000000000001';

/** A Saturday. `buildBaby` is exactly 4 months old on this date. */
const DEFAULT_DATE = '2027-01-09';

/** Reads `2027-01-08 19:30`, or `13:05` on the default date, in the device's time zone. */
export function parseTime(text: string): Instant {
  return parseISO(/^\d\d:/.test(text) ? `${DEFAULT_DATE} ${text}` : text).getTime();
}

export function buildBaby(overrides: Partial<Baby> = {}): Baby {
  const createdAt = parseTime('2026-09-09 12:00');
  return {
    id: BABY_ID,
    name: 'Mila',
    birthDate: '2026-09-09',
    premature: false,
    gestationalWeeks: null,
    useAdjustedAge: true,
    recommendationModel: 'standard',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...overrides,
  };
}

/** A nap unless `overrides` says otherwise. A null `end` builds an open session. */
export function buildSleepSession(
  start: string,
  end: string | null,
  overrides: Partial<SleepSession> = {},
): SleepSession {
  return {
    id: randomUUID(),
    babyId: BABY_ID,
    kind: 'nap',
    start: parseTime(start),
    end: end === null ? null : parseTime(end),
    ease: null,
    mood: null,
    source: 'tap',
    suggestedWindowStart: null,
    suggestedWindowEnd: null,
    utcOffsetMin: getUtcOffsetMin(parseTime(start)),
    updatedAt: parseTime(end ?? start),
    deleted: false,
    ...overrides,
  };
}

export function buildFeed(time: string, overrides: Partial<Feed> = {}): Feed {
  return {
    id: randomUUID(),
    babyId: BABY_ID,
    time: parseTime(time),
    type: 'bottle',
    amountMl: null,
    durationMin: null,
    utcOffsetMin: getUtcOffsetMin(parseTime(time)),
    updatedAt: parseTime(time),
    deleted: false,
    ...overrides,
  };
}

/** `sessions` and `feeds` must be in ascending order. */
export function buildBabyLog({
  baby = buildBaby(),
  sessions = [],
  feeds = [],
}: Partial<Omit<BabyLog, 'openSession'>> = {}): BabyLog {
  const openSession = sessions.find((session) => session.end === null) ?? null;
  return { baby, sessions, openSession, feeds };
}
