import * as z from 'zod/mini';

import { SHARE_ROLES } from '@/app/domain/sharing';
import { babySchema, feedSchema, sessionSchema } from '@/app/storage/schemas';

import type { components } from './schema.generated';

export type ApiTypes = components['schemas'];

/** A schema whose JSON side is the generated type `Name`, so that a change of the API fails `tsc`. */
type ApiSchema<Name extends keyof ApiTypes> = z.ZodMiniType<unknown, ApiTypes[Name]>;

/** RFC 3339 in JSON, epoch milliseconds in the app. */
const instant = z.codec(z.iso.datetime({ offset: true }), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (value) => new Date(value).toISOString(),
});

const baby = z.extend(babySchema, {
  birthDate: z.iso.date(),
  createdAt: instant,
  updatedAt: instant,
});

const session = z.extend(sessionSchema, {
  start: instant,
  end: z.nullable(instant),
  suggestedWindowStart: z.nullable(instant),
  suggestedWindowEnd: z.nullable(instant),
  updatedAt: instant,
});

const feed = z.extend(feedSchema, { time: instant, updatedAt: instant });

const recordFields = { baby: z.nullable(baby), sessions: z.array(session), feeds: z.array(feed) };
const membershipFields = { role: z.enum(SHARE_ROLES), joinedAt: instant };

export const syncRequestSchema = z.object({
  ...recordFields,
  babyId: z.string(),
  cursor: z.nullable(z.string()),
}) satisfies ApiSchema<'SyncRequest'>;

/** Any string passes, because a later server may add codes. */
const createCodeSchema = <Code extends string>(): z.ZodMiniCustom<Code, Code> =>
  z.custom<Code>((value) => typeof value === 'string');

export const syncResponseSchema = z.object({
  ...recordFields,
  cursor: z.string(),
  hasMore: z.boolean(),
  rejected: z.array(
    z.object({ id: z.string(), code: createCodeSchema<ApiTypes['RejectionCode']>() }),
  ),
}) satisfies ApiSchema<'SyncResponse'>;

export const errorBodySchema = z.object({
  code: createCodeSchema<ApiTypes['ErrorCode']>(),
  message: z.string(),
}) satisfies ApiSchema<'ErrorBody'>;

export const verifyResponseSchema = z.object({
  token: z.string(),
  userId: z.string(),
}) satisfies ApiSchema<'VerifyResponse'>;

export const joinResponseSchema = z.object({
  ...membershipFields,
  babyId: z.string(),
}) satisfies ApiSchema<'Share'>;

export const sharedBabySchema = z.extend(joinResponseSchema, {
  baby,
}) satisfies ApiSchema<'SharedBaby'>;

export const memberSchema = z.object({
  ...membershipFields,
  userId: z.string(),
  email: z.string(),
}) satisfies ApiSchema<'Member'>;

export const inviteSchema = z.object({
  code: z.string(),
  expiresAt: instant,
}) satisfies ApiSchema<'Invite'>;

export const reportLinkSchema = z.object({
  id: z.string(),
  format: z.enum(['pdf', 'csv']),
  url: z.string(),
  sizeBytes: z.number(),
  createdAt: instant,
  expiresAt: instant,
}) satisfies ApiSchema<'Report'>;

export type JoinResponse = z.output<typeof joinResponseSchema>;
export type SharedBaby = z.output<typeof sharedBabySchema>;
export type Member = z.output<typeof memberSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type ReportLink = z.output<typeof reportLinkSchema>;
