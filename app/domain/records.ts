import type { CalendarDate, Instant } from './time';

export const SLEEP_KINDS = ['nap', 'night'] as const;
export const EASES = ['easy', 'effort', 'hard'] as const;
export const MOODS = ['calm', 'fussy'] as const;
export const SESSION_SOURCES = ['tap', 'voice', 'manual'] as const;
export const FEED_TYPES = ['breastLeft', 'breastRight', 'breastBoth', 'bottle', 'other'] as const;
export const RECOMMENDATION_MODELS = ['standard', 'adaptive'] as const;

export type SleepKind = (typeof SLEEP_KINDS)[number];
export type Ease = (typeof EASES)[number];
export type Mood = (typeof MOODS)[number];
export type SessionSource = (typeof SESSION_SOURCES)[number];
export type FeedType = (typeof FEED_TYPES)[number];
export type RecommendationModel = (typeof RECOMMENDATION_MODELS)[number];

/** The fields that merging uses: the latest `updatedAt` wins, and `deleted` marks a tombstone. */
export interface VersionedRecord {
  id: string;
  updatedAt: Instant;
  deleted: boolean;
}

export interface Baby extends VersionedRecord {
  name: string;
  birthDate: CalendarDate;
  premature: boolean;
  gestationalWeeks: number | null;
  useAdjustedAge: boolean;
  recommendationModel: RecommendationModel;
  createdAt: Instant;
}

export interface SleepSession extends VersionedRecord {
  babyId: string;
  kind: SleepKind;
  start: Instant;
  /** Null while the session is open. */
  end: Instant | null;
  ease: Ease | null;
  mood: Mood | null;
  source: SessionSource;
  /** The window that was shown when the session started. Null for manual and imported sessions. */
  suggestedWindowStart: Instant | null;
  suggestedWindowEnd: Instant | null;
  /** Minutes east of UTC at `start`, where the session was logged. */
  utcOffsetMin: number | null;
}

export interface ClosedSession extends SleepSession {
  end: Instant;
}

export interface Feed extends VersionedRecord {
  babyId: string;
  time: Instant;
  type: FeedType;
  amountMl: number | null;
  durationMin: number | null;
  /** Minutes east of UTC at `time`, where the feed was logged. */
  utcOffsetMin: number | null;
}

/** One baby's history without tombstones. Sessions ascend by `start`, feeds by `time`. */
export interface BabyLog {
  baby: Baby;
  sessions: readonly SleepSession[];
  /** The earliest open session in `sessions`. There are several only after a sync. */
  openSession: SleepSession | null;
  feeds: readonly Feed[];
}

export const MAX_SESSION_DURATION_MIN = 16 * 60;

export function isClosedSession(session: SleepSession): session is ClosedSession {
  return session.end !== null;
}
