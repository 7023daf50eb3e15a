import { addMinutes, DAY_MS, getUtcOffsetMin, type Instant, MINUTE_MS } from '@/app/domain/time';

import { normalizeCell } from './cells/normalizeText';
import type { WallTime } from './cells/parseDate';
import { parseTimestamp } from './cells/parseTimestamp';

/** Gives a time zone's offset at an instant, in minutes east of UTC. */
export type OffsetLookup = (instant: Instant) => number;

const lookupsByTimeZone = new Map<string, OffsetLookup | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return null;
  }
}

/**
 * Formats the instant in the zone and reads the text back. Hermes supports `timeZone` on both
 * platforms, but the offset names and `hour12` that time zone libraries use differ between them.
 */
function createOffsetLookup(formatter: Intl.DateTimeFormat): OffsetLookup {
  const offsetsByInstant = new Map<Instant, number>();

  function computeOffsetMin(instant: Instant): number {
    const text = normalizeCell(formatter.format(instant));
    const timestamp = parseTimestamp(text);
    const [month, day, year] = timestamp?.dateText.split('/').map(Number) ?? [];
    if (!timestamp || !month || !day || !year) {
      throw new Error(`Intl.DateTimeFormat must write an en-US date as M/d/yyyy, got ${text}`);
    }
    const wallTime = Date.UTC(year, month - 1, day) + timestamp.timeOfDayMs;
    return wallTime / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  }

  return (instant) => {
    const offsetMin = offsetsByInstant.get(instant) ?? computeOffsetMin(instant);
    offsetsByInstant.set(instant, offsetMin);
    return offsetMin;
  };
}

/** The device's zone for an empty `timeZone`, and null for a name that is not an IANA zone. */
export function getOffsetLookup(timeZone: string): OffsetLookup | null {
  if (timeZone === '') return getUtcOffsetMin;
  if (!lookupsByTimeZone.has(timeZone)) {
    const formatter = createFormatter(timeZone);
    lookupsByTimeZone.set(timeZone, formatter && createOffsetLookup(formatter));
  }
  return lookupsByTimeZone.get(timeZone) ?? null;
}

/** A time that a clock change repeats or skips takes the offset from before the change. */
export function convertWallTime(wallTime: WallTime, getOffsetMin: OffsetLookup): Instant {
  // Whole days keep the number of distinct lookups small.
  const date = Math.floor(wallTime / DAY_MS) * DAY_MS;
  const offsetBefore = getOffsetMin(date - DAY_MS);
  const offsetAfter = getOffsetMin(date + 2 * DAY_MS);
  const isInForce = (offsetMin: number): boolean =>
    getOffsetMin(addMinutes(wallTime, -offsetMin)) === offsetMin;
  const isAfterChange =
    offsetBefore !== offsetAfter && !isInForce(offsetBefore) && isInForce(offsetAfter);
  return addMinutes(wallTime, -(isAfterChange ? offsetAfter : offsetBefore));
}
