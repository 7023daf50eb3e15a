import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';

import { DAY_MS } from '@/app/domain/time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date and time without a time zone, as the epoch milliseconds of that date and time in UTC. */
export type WallTime = number;

const SPREADSHEET_EPOCH: WallTime = Date.UTC(1899, 11, 30);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const SERIAL_NUMBER_PATTERN = /^[4-6]\d{4}$/;
const NUMERIC_PATTERN = /^(\d{1,4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,4})\.?$/;
const DAY_AND_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]+([a-z]{3,9})[-/., ]+(\d{2,4})$/i;
const NAME_AND_DAY_PATTERN = /^([a-z]{3,9})[-/. ]+(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{2,4})$/i;

function parseMonthIndex(month: string): number | null {
  if (/^\d{1,2}$/.test(month)) return Number(month) - 1;
  return enUS.match.month(month, { width: 'abbreviated' })?.value ?? null;
}

function buildDate(yearText = '', monthText = '', dayText = ''): WallTime | null {
  if (!/^(20)?\d\d$/.test(yearText)) return null;
  const year = 2000 + Number(yearText.slice(-2));
  const monthIndex = parseMonthIndex(monthText);
  const day = Number(dayText);
  if (monthIndex === null || !isExists(year, monthIndex, day)) return null;
  return Date.UTC(year, monthIndex, day);
}

/**
 * The midnight that starts the date, or null. `order` applies only to an all-numeric date that
 * does not begin with a four-digit year.
 */
export function parseDate(dateText: string, order: DateOrder): WallTime | null {
  const text = dateText.replace(WEEKDAY_PATTERN, '');

  const numeric = NUMERIC_PATTERN.exec(text);
  if (numeric) {
    const [, first, second, third] = numeric;
    if (first?.length === 4 || order === 'yearFirst') return buildDate(first, second, third);
    return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
  }

  const dayAndName = DAY_AND_NAME_PATTERN.exec(text);
  if (dayAndName) return buildDate(dayAndName[3], dayAndName[2], dayAndName[1]);

  const nameAndDay = NAME_AND_DAY_PATTERN.exec(text);
  if (nameAndDay) return buildDate(nameAndDay[3], nameAndDay[1], nameAndDay[2]);

  return SERIAL_NUMBER_PATTERN.test(text) ? SPREADSHEET_EPOCH + Number(text) * DAY_MS : null;
}
