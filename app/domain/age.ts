import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import type { Baby } from './records';
import { addCalendarDays, DAYS_PER_WEEK, type Instant, parseCalendarDate } from './time';

const FULL_TERM_WEEKS = 40;
const ADJUSTMENT_END_MONTHS = 24;

/** One age in two units. Neither is negative. */
export interface Age {
  /** Completed calendar months. */
  months: number;
  /** Calendar days in total, not the remainder after `months`. */
  days: number;
}

function getAgeSince(origin: Instant, at: Instant): Age {
  const calendarMonths = differenceInCalendarMonths(at, origin);
  const isMonthComplete = differenceInCalendarDays(at, addMonths(origin, calendarMonths)) >= 0;
  return {
    months: Math.max(0, isMonthComplete ? calendarMonths : calendarMonths - 1),
    days: Math.max(0, differenceInCalendarDays(at, origin)),
  };
}

export function getChronologicalAge(baby: Pick<Baby, 'birthDate'>, at: Instant): Age {
  return getAgeSince(parseCalendarDate(baby.birthDate), at);
}

function getAdjustmentWeeks(baby: Baby, at: Instant): number {
  if (!baby.premature || !baby.useAdjustedAge || baby.gestationalWeeks === null) return 0;
  if (getChronologicalAge(baby, at).months >= ADJUSTMENT_END_MONTHS) return 0;
  return FULL_TERM_WEEKS - baby.gestationalWeeks;
}

export function isAgeAdjusted(baby: Baby, at: Instant): boolean {
  return getAdjustmentWeeks(baby, at) > 0;
}

/** The age that suggestions and the rest status use. Chronological unless `isAgeAdjusted`. */
export function getAdjustedAge(baby: Baby, at: Instant): Age {
  const adjustmentDays = getAdjustmentWeeks(baby, at) * DAYS_PER_WEEK;
  return getAgeSince(addCalendarDays(parseCalendarDate(baby.birthDate), adjustmentDays), at);
}
