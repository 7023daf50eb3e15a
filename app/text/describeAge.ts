import { type Age, getAdjustedAge, getChronologicalAge, isAgeAdjusted } from '@/app/domain/age';
import type { Baby } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';

import { formatCount } from './formatQuantity';

/** `5 days`, `6 weeks`, `14 months` or `2 years 3 months`. */
export function formatAge({ months, days }: Age): string {
  if (days < 14) return formatCount(days, 'day');
  if (months < 2) return formatCount(Math.floor(days / 7), 'week');
  if (months < 24) return formatCount(months, 'month');
  const years = formatCount(Math.floor(months / 12), 'year');
  return months % 12 === 0 ? years : `${years} ${formatCount(months % 12, 'month')}`;
}

/** The age that suggestions use: `5 months`, or `5 weeks adjusted` for a baby born premature. */
export function describeAge(baby: Baby, now: Instant): string {
  if (isAgeAdjusted(baby, now)) return `${formatAge(getAdjustedAge(baby, now))} adjusted`;
  const age = getChronologicalAge(baby, now);
  return age.days === 0 ? 'Born today' : formatAge(age);
}
