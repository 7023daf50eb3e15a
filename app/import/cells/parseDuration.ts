import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/app/domain/time';

import { DECIMAL, parseDecimal } from './parseDecimal';

const HOURS = '(?:hours?|hrs?|h)';
const MINUTES = '(?:minutes?|mins?|m)';
const SECONDS = '(?:seconds?|secs?|s)';

/** Each pattern captures hours, minutes and seconds, in that order. */
const DURATION_PATTERNS = [
  // `10:40` or `10:40:05`
  /^(\d+):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?$/,
  // `10h40`
  /^(\d+) ?h ?([0-5]\d)$/i,
  // `10 hrs 40 min`, `10h40m`, `1.5 hours` or `1 hour and 5 minutes`
  new RegExp(
    `^${[HOURS, MINUTES, SECONDS].map((unit) => `(?:(${DECIMAL}) ?${unit}[., ]*(?:and )?)?`).join('')}$`,
    'i',
  ),
];

/** The length of the unit that a header such as `Duration (min)` names, or null. */
export function parseDurationUnitMs(header: string): number | null {
  if (/sec|\bs\b/i.test(header)) return SECOND_MS;
  if (/min|\bm\b/i.test(header)) return MINUTE_MS;
  return /hour|hr|\bh\b/i.test(header) ? HOUR_MS : null;
}

/** `unitMs` is the unit of a number that has none of its own. */
export function parseDurationMs(text: string, unitMs: number): number | null {
  if (text === '') return null;
  const bareNumber = parseDecimal(text);
  if (bareNumber !== null) return bareNumber * unitMs;

  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const getPart = (index: number): number => parseDecimal(match[index] ?? '') ?? 0;
    return getPart(1) * HOUR_MS + getPart(2) * MINUTE_MS + getPart(3) * SECOND_MS;
  }
  return null;
}
