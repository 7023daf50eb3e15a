import { type CalendarDate, DAY_MS, type Instant } from '@/app/domain/time';

import { DATE_ORDERS, type DateOrder, parseDate, type WallTime } from './cells/parseDate';
import type { ImportRow } from './importRow';

/** Nearly every `d/m/yy` is also a valid `yy/m/d`, so that order needs dates this recent. */
const YEAR_FIRST_MAX_AGE_MS = 4 * 365 * DAY_MS;
const YEAR_FIRST_MIN_RECENT_SHARE = 0.9;

export interface DateOrderQuestion {
  type: 'dateOrderQuestion';
  /** A date from the file that the orders read differently. */
  dateText: string;
  options: readonly { dateOrder: DateOrder; date: CalendarDate | null }[];
}

/** The file's distinct dates as one order reads them, without invalid and future ones. */
interface Reading {
  dateOrder: DateOrder;
  dates: Map<string, WallTime>;
}

function readDates(dateTexts: readonly string[], dateOrder: DateOrder, latest: WallTime): Reading {
  const dates = new Map<string, WallTime>();
  for (const dateText of dateTexts) {
    const date = parseDate(dateText, dateOrder);
    if (date !== null && date <= latest) dates.set(dateText, date);
  }
  return { dateOrder, dates };
}

function listPlausibleReadings(dateTexts: readonly string[], latest: WallTime): Reading[] {
  const readings = DATE_ORDERS.map((dateOrder) => readDates(dateTexts, dateOrder, latest));
  const dateCount = Math.max(...readings.map(({ dates }) => dates.size));
  return readings.filter(({ dateOrder, dates }) => {
    if (dateOrder !== 'yearFirst') return dates.size > 0;
    const recentDates = [...dates.values()].filter((date) => latest - date < YEAR_FIRST_MAX_AGE_MS);
    return recentDates.length > dateCount * YEAR_FIRST_MIN_RECENT_SHARE;
  });
}

/** True when `other` reads every date that `reading` does, and more. */
function isSupersededBy(reading: Reading, other: Reading): boolean {
  return (
    other.dates.size > reading.dates.size &&
    [...reading.dates.keys()].every((dateText) => other.dates.has(dateText))
  );
}

/** Decides from every row, of any activity or child. Returns a question when they leave it open. */
export function detectDateOrder(
  rows: readonly ImportRow[],
  now: Instant,
): DateOrder | DateOrderQuestion {
  const dateTexts = [...new Set(rows.flatMap((row) => [row.startDateText, row.endDateText]))];
  // A local date can be up to a day ahead of UTC.
  const plausibleReadings = listPlausibleReadings(dateTexts, now + DAY_MS);
  const readings = plausibleReadings.filter(
    (reading) => !plausibleReadings.some((other) => isSupersededBy(reading, other)),
  );

  const disputedTexts = dateTexts.filter(
    (dateText) => new Set(readings.map(({ dates }) => dates.get(dateText))).size > 1,
  );
  const dateText =
    disputedTexts.find((text) => readings.every(({ dates }) => dates.has(text))) ??
    disputedTexts[0];
  if (dateText === undefined) {
    // With only future dates, any order that reads them gives the rows their true skip reason.
    const isReadable = (order: DateOrder): boolean =>
      dateTexts.some((text) => parseDate(text, order) !== null);
    return readings[0]?.dateOrder ?? DATE_ORDERS.find(isReadable) ?? 'dayFirst';
  }

  const options = readings.map(({ dateOrder, dates }) => {
    const date = dates.get(dateText);
    return {
      dateOrder,
      date: date === undefined ? null : new Date(date).toISOString().slice(0, 10),
    };
  });
  return { type: 'dateOrderQuestion', dateText, options };
}
