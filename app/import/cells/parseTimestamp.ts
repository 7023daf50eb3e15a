import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/app/domain/time';

/** A time of day with the date beside it, which stays text until the file's date order is known. */
export interface Timestamp {
  /** Empty when the cell holds only a time. */
  dateText: string;
  timeOfDayMs: number;
  /** `unknown` for a time such as `7:30`, which either clock could have written. */
  clock: '12h' | '24h' | 'unknown';
  /** Minutes east of UTC. `utc` fixes the instant but says nothing about the local offset. */
  offset: number | 'utc' | null;
}

const SERIAL_NUMBER_PATTERN = /^(\d{5})[.,](\d+)$/;

/** `19:30`, `19.30`, `19h30`, `19:30:05.250` or the `7` of `7 pm`. */
const TIME = String.raw`(\d{1,2})(?:(?:[:.]| ?h ?)(\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)?`;
/** `PM`, `p.m.`, `p. m.` or `p`. */
const DAY_PERIOD = String.raw`(?:([ap])\.? ?(?:m\.?)?)?`;
/** `Z`, `UTC`, `+01:00`, `-0500` or `GMT+01`. */
const OFFSET = String.raw`(z|utc|gmt)?(?:([+-])([01]\d):?([0-5]\d)?)?`;
const TIMESTAMP_PATTERN = new RegExp(`^(?:(.*?)[ ,t])??${TIME} ?${DAY_PERIOD} ?${OFFSET}$`, 'i');

/** What locales put between the date and the time. */
const CONNECTOR_PATTERN = /(?: (?:at|um|à|kl\.?|klo|-))?,?$/i;

/** Vietnamese puts the time first. Chinese, Japanese and Korean put the day period before it. */
function normalizePartOrder(text: string): string {
  return text
    .replace(/^(\d+:[\d:]+),? (\d+[-/.]\d+[-/.]\d+)$/, '$2 $1')
    .replace(/(?:上午|午前|오전) ?([\d:]+)$/, ' $1 am')
    .replace(/(?:下午|午後|오후) ?([\d:]+)$/, ' $1 pm');
}

/** Rewrites `noon` and `1930` in the form of `TIMESTAMP_PATTERN`. */
function normalizeSpelling(text: string): string {
  return text.replace(/^(?:12 )?noon$/i, '12 pm').replace(/^(\d\d)(\d\d)$/, '$1:$2');
}

function parseHour(hourText: string, dayPeriod: string | undefined): number | null {
  const hour = Number(hourText);
  if (dayPeriod === undefined) return hour;
  const isAfternoon = dayPeriod.toLowerCase() === 'p';
  if (hour > 12) return isAfternoon ? hour : null;
  return (hour % 12) + (isAfternoon ? 12 : 0);
}

/** A leading zero proves nothing, because a spreadsheet saves a typed `1:30` as `01:30`. */
function getClock(hour: number, dayPeriod: string | undefined): Timestamp['clock'] {
  if (dayPeriod !== undefined) return '12h';
  return hour === 0 || hour > 12 ? '24h' : 'unknown';
}

function parseOffset(sign: string, hours = '0', minutes = '0'): number {
  const magnitudeMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitudeMin : magnitudeMin;
}

/** A spreadsheet's day number. It is saved with few decimals, so it is rounded to the minute. */
function parseSerialNumber(text: string): Timestamp | null {
  const [, dateText, decimals] = SERIAL_NUMBER_PATTERN.exec(text) ?? [];
  if (dateText === undefined) return null;
  const minuteOfDay = Math.round((Number(`0.${decimals}`) * DAY_MS) / MINUTE_MS);
  return { dateText, timeOfDayMs: minuteOfDay * MINUTE_MS, clock: '24h', offset: null };
}

/** Null unless `text` ends with a valid time of day. */
export function parseTimestamp(text: string): Timestamp | null {
  const match = TIMESTAMP_PATTERN.exec(normalizePartOrder(normalizeSpelling(text)));
  if (!match) return parseSerialNumber(text);

  const [, prefix = '', hourText = '', minuteText, secondText, dayPeriod, utc, sign] = match;
  const dateText = prefix.trim().replace(CONNECTOR_PATTERN, '');
  const isBareNumber = minuteText === undefined && dayPeriod === undefined;
  const isDottedDate = /^\d+\.\d+\.\d+$/.test(text);
  const isTimeRange = dateText === '' && sign !== undefined;
  if (isBareNumber || isDottedDate || isTimeRange) return null;

  const hour = parseHour(hourText, dayPeriod);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (hour === null || minute > 59 || second > 59) return null;
  const timeOfDayMs = hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
  if (timeOfDayMs > DAY_MS) return null;

  const timestamp = { dateText, timeOfDayMs, clock: getClock(hour, dayPeriod) };
  if (sign === undefined) return { ...timestamp, offset: utc === undefined ? null : 'utc' };
  const offset = parseOffset(sign, match[8], match[9]);
  return offset >= -12 * 60 && offset <= 14 * 60 ? { ...timestamp, offset } : null;
}
