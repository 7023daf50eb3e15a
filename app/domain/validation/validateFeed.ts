import type { Feed } from '../records';
import type { Instant } from '../time';
import {
  collectErrors,
  type InstantError,
  type IntegerRange,
  isIntegerInRange,
  validateInstant,
} from './common';

export const AMOUNT_ML_RANGE: IntegerRange = { min: 1, max: 1000 };
export const FEED_DURATION_MIN_RANGE: IntegerRange = { min: 1, max: 240 };

/** What a parent enters for a feed. */
export type FeedFields = Pick<Feed, 'time' | 'type' | 'amountMl' | 'durationMin'>;

export interface FeedErrors {
  time?: InstantError;
  /** Also for a fraction or `NaN`. */
  amountMl?: 'outOfRange';
  /** Also for a fraction or `NaN`. */
  durationMin?: 'outOfRange';
}

function validateQuantity(value: number | null, range: IntegerRange): 'outOfRange' | undefined {
  return value === null || isIntegerInRange(value, range) ? undefined : 'outOfRange';
}

/** Null when valid. `previous` is the saved version of the feed being edited. */
export function validateFeed(
  fields: FeedFields,
  { now, previous }: { now: Instant; previous?: FeedFields },
): FeedErrors | null {
  return collectErrors<FeedErrors>({
    time: validateInstant(fields.time, now, previous?.time),
    amountMl: validateQuantity(fields.amountMl, AMOUNT_ML_RANGE),
    durationMin: validateQuantity(fields.durationMin, FEED_DURATION_MIN_RANGE),
  });
}
