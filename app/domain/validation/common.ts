import type { Instant } from '../time';

/** Both ends are included. */
export interface IntegerRange {
  min: number;
  max: number;
}

/** The years 2000 to 2100 in UTC, which the server also enforces. */
const INSTANT_RANGE: IntegerRange = { min: Date.UTC(2000, 0, 1), max: Date.UTC(2101, 0, 1) - 1 };

export function isIntegerInRange(value: number, range: IntegerRange): boolean {
  return Number.isInteger(value) && value >= range.min && value <= range.max;
}

export function isSupportedInstant(instant: Instant): boolean {
  return isIntegerInRange(instant, INSTANT_RANGE);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export type InstantError = 'outOfRange' | 'inFuture';

/**
 * An instant that equals `previous` is never `inFuture`: a partner's fast clock may have set it,
 * and that must not block an edit of the record's other fields.
 */
export function validateInstant(
  instant: Instant,
  now: Instant,
  previous?: Instant | null,
): InstantError | undefined {
  if (!isSupportedInstant(instant)) return 'outOfRange';
  return instant > now && instant !== previous ? 'inFuture' : undefined;
}

/** Keeps the fields that have an error. Null when none has. */
export function collectErrors<Errors extends object>(errors: Errors): Partial<Errors> | null {
  const entries = Object.entries(errors).filter(([, error]) => error !== undefined);
  return entries.length === 0 ? null : (Object.fromEntries(entries) as Partial<Errors>);
}
