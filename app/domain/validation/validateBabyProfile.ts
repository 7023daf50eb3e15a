import { subMonths } from 'date-fns/subMonths';

import type { Baby } from '../records';
import { type CalendarDate, getDayStart, type Instant, parseCalendarDate } from '../time';
import { collectErrors, countCodePoints, type IntegerRange, isIntegerInRange } from './common';

/** In code points, after trimming. */
export const MAX_NAME_LENGTH = 40;
export const GESTATIONAL_WEEKS_RANGE: IntegerRange = { min: 22, max: 36 };
export const MAX_ENTERED_AGE_MONTHS = 36;

const CALENDAR_DATE_PATTERN = /^(20\d\d|2100)-\d\d-\d\d$/;
/** Control characters, and unpaired surrogates, which have no UTF-8 encoding. */
const FORBIDDEN_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

export type BabyProfile = Pick<Baby, 'name' | 'birthDate' | 'premature' | 'gestationalWeeks'>;

export interface BabyProfileErrors {
  name?: 'required' | 'tooLong' | 'invalidCharacter';
  birthDate?: 'invalid' | 'inFuture' | 'tooOld';
  gestationalWeeks?: 'outOfRange';
}

function getEarliestBirthDate(now: Instant): Instant {
  return getDayStart(subMonths(now, MAX_ENTERED_AGE_MONTHS).getTime());
}

function validateName(name: string): BabyProfileErrors['name'] {
  if (name === '') return 'required';
  if (countCodePoints(name) > MAX_NAME_LENGTH) return 'tooLong';
  return FORBIDDEN_CHARACTER_PATTERN.test(name) ? 'invalidCharacter' : undefined;
}

function validateBirthDate(
  birthDate: CalendarDate,
  now: Instant,
  previous?: CalendarDate,
): BabyProfileErrors['birthDate'] {
  const birth = CALENDAR_DATE_PATTERN.test(birthDate) ? parseCalendarDate(birthDate) : NaN;
  if (Number.isNaN(birth)) return 'invalid';
  if (birthDate === previous) return undefined;
  if (birth > now) return 'inFuture';
  return birth < getEarliestBirthDate(now) ? 'tooOld' : undefined;
}

/** Null when valid. The age limits apply only to a birth date that differs from `previous`'s. */
export function validateBabyProfile(
  profile: BabyProfile,
  { now, previous }: { now: Instant; previous?: BabyProfile },
): BabyProfileErrors | null {
  const hasValidWeeks = isIntegerInRange(profile.gestationalWeeks ?? NaN, GESTATIONAL_WEEKS_RANGE);
  return collectErrors<BabyProfileErrors>({
    name: validateName(profile.name.trim()),
    birthDate: validateBirthDate(profile.birthDate, now, previous?.birthDate),
    gestationalWeeks: profile.premature && !hasValidWeeks ? 'outOfRange' : undefined,
  });
}
