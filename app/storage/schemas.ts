import * as z from 'zod/mini';

import { AMOUNT_UNITS } from '@/app/domain/amounts';
import {
  EASES,
  FEED_TYPES,
  MOODS,
  RECOMMENDATION_MODELS,
  SESSION_SOURCES,
  SLEEP_KINDS,
} from '@/app/domain/records';
import {
  MAX_HANDOFF_NOTE_LENGTH,
  MAX_LEAD_MIN,
  STORAGE_MODES,
  THEME_SETTINGS,
} from '@/app/domain/settings';
import { SHARE_ROLES } from '@/app/domain/sharing';
import { countCodePoints } from '@/app/domain/validation/common';

import { SYNC_STATUSES } from './entries';

// Record schemas check types only. Limits belong to domain validation: a stricter limit in a later
// release must not make a stored month unreadable.

const optionalNumber = z.nullable(z.number());
const versionFields = { id: z.string(), updatedAt: z.number(), deleted: z.boolean() };

export const syncStatusSchema = z.enum(SYNC_STATUSES);

export const babySchema = z.object({
  ...versionFields,
  name: z.string(),
  birthDate: z.string(),
  premature: z.boolean(),
  gestationalWeeks: optionalNumber,
  useAdjustedAge: z.boolean(),
  recommendationModel: z.enum(RECOMMENDATION_MODELS),
  createdAt: z.number(),
});

export const sessionSchema = z.object({
  ...versionFields,
  babyId: z.string(),
  kind: z.enum(SLEEP_KINDS),
  start: z.number(),
  end: optionalNumber,
  ease: z.nullable(z.enum(EASES)),
  mood: z.nullable(z.enum(MOODS)),
  source: z.enum(SESSION_SOURCES),
  suggestedWindowStart: optionalNumber,
  suggestedWindowEnd: optionalNumber,
  utcOffsetMin: optionalNumber,
});

export const feedSchema = z.object({
  ...versionFields,
  babyId: z.string(),
  time: z.number(),
  type: z.enum(FEED_TYPES),
  amountMl: optionalNumber,
  durationMin: optionalNumber,
  utcOffsetMin: optionalNumber,
});

export const settingsSchema = z.object({
  storageMode: z.enum(STORAGE_MODES),
  notifyEnabled: z.boolean(),
  leadMin: z.int().check(z.minimum(0), z.maximum(MAX_LEAD_MIN)),
  theme: z.enum(THEME_SETTINGS),
  amountUnit: z.nullable(z.enum(AMOUNT_UNITS)),
  selectedBabyId: z.nullable(z.string()),
  acknowledgedQuarantineCount: z.int(),
  handoffNotes: z.record(
    z.string(),
    z.string().check(
      z.refine((note) => countCodePoints(note) <= MAX_HANDOFF_NOTE_LENGTH, {
        error: `handoff note must have at most ${MAX_HANDOFF_NOTE_LENGTH} code points`,
      }),
    ),
  ),
});

export const accountSchema = z.nullable(z.object({ userId: z.string(), email: z.string() }));

export const profileSchema = z.nullable(
  z.object({ record: babySchema, syncStatus: syncStatusSchema }),
);

export const shareSchema = z.nullable(
  z.object({
    babyId: z.string(),
    userId: z.string(),
    role: z.enum(SHARE_ROLES),
    joinedAt: z.number(),
    cursor: z.nullable(z.string()),
    lastSyncedAt: optionalNumber,
    isGone: z.boolean(),
    isKeptLocal: z.optional(z.boolean()),
    newBabyId: z.optional(z.string()),
  }),
);

export const replacedSessionsSchema = z.array(sessionSchema);

export const acceptedOverlapSchema = z.nullable(
  z.object({ openSessionId: z.string(), otherSessionIds: z.array(z.string()) }),
);

/** The sessions that overlapped an open one when the user said that it is still going. */
export type AcceptedOverlap = NonNullable<z.infer<typeof acceptedOverlapSchema>>;
