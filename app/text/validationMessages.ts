import type { AmountUnit } from '@/app/domain/amounts';
import { MAX_SESSION_DURATION_MIN, type SleepSession } from '@/app/domain/records';
import { shiftSession } from '@/app/domain/travel';
import type { InstantError } from '@/app/domain/validation/common';
import {
  type BabyProfileErrors,
  GESTATIONAL_WEEKS_RANGE,
  MAX_ENTERED_AGE_MONTHS,
  MAX_NAME_LENGTH,
} from '@/app/domain/validation/validateBabyProfile';
import {
  AMOUNT_ML_RANGE,
  FEED_DURATION_MIN_RANGE,
  type FeedErrors,
} from '@/app/domain/validation/validateFeed';
import type { SessionErrors } from '@/app/domain/validation/validateSession';

import { formatAmount } from './formatQuantity';
import { type ClockFormat, formatTime, formatTimeRange } from './formatTime';

/** The message to show beside each field that has an error. */
type FieldMessages<Errors> = { [Field in keyof Errors]?: string };

const NAME_MESSAGES = {
  required: 'Enter a name.',
  tooLong: `Use up to ${MAX_NAME_LENGTH} characters.`,
  invalidCharacter: 'This name has a character that can’t be saved. Try typing it again.',
};

const BIRTH_DATE_MESSAGES = {
  invalid: 'Choose a birth date.',
  inFuture: 'Choose today or an earlier date.',
  tooOld: `Choose a date in the last ${MAX_ENTERED_AGE_MONTHS} months.`,
};

const INSTANT_MESSAGES: Record<InstantError, string> = {
  outOfRange: 'Choose a date between 2000 and today.',
  inFuture: 'Choose a time that has already passed.',
};

const END_MESSAGES = {
  ...INSTANT_MESSAGES,
  notAfterStart: 'Choose an end after the start.',
  tooLong: `A sleep can last up to ${MAX_SESSION_DURATION_MIN / 60} hours.`,
};

export function describeBabyProfileErrors(
  errors: BabyProfileErrors | null,
): FieldMessages<BabyProfileErrors> {
  const { min, max } = GESTATIONAL_WEEKS_RANGE;
  return {
    name: errors?.name && NAME_MESSAGES[errors.name],
    birthDate: errors?.birthDate && BIRTH_DATE_MESSAGES[errors.birthDate],
    gestationalWeeks: errors?.gestationalWeeks && `Choose between ${min} and ${max} weeks.`,
  };
}

function describeOverlap(other: SleepSession, clockFormat: ClockFormat): string {
  const { kind, start, end } = shiftSession(other);
  const name = kind === 'nap' ? 'nap' : 'night sleep';
  return end === null
    ? `This overlaps the ${name} that started at ${formatTime(start, clockFormat)}.`
    : `This overlaps the ${name} at ${formatTimeRange({ start, end }, clockFormat)}.`;
}

export function describeSessionErrors(
  errors: SessionErrors | null,
  clockFormat: ClockFormat,
): FieldMessages<SessionErrors> {
  return {
    start: errors?.start && INSTANT_MESSAGES[errors.start],
    end: errors?.end && END_MESSAGES[errors.end],
    overlap: errors?.overlap && describeOverlap(errors.overlap, clockFormat),
  };
}

export function describeFeedErrors(
  errors: FeedErrors | null,
  unit: AmountUnit,
): FieldMessages<FeedErrors> {
  const { min, max } = FEED_DURATION_MIN_RANGE;
  const maxAmount = formatAmount(AMOUNT_ML_RANGE.max, unit);
  return {
    time: errors?.time && INSTANT_MESSAGES[errors.time],
    amountMl: errors?.amountMl && `Enter an amount above 0, up to ${maxAmount}.`,
    durationMin: errors?.durationMin && `Enter whole minutes, from ${min} to ${max}.`,
  };
}
