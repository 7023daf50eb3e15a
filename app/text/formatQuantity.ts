import { type AmountUnit, convertFromMl } from '@/app/domain/amounts';
import { getMinutesBetween, type Instant, SECOND_MS } from '@/app/domain/time';
import type { SessionTimes } from '@/app/domain/validation/validateSession';

/** `4 s`, `52 min` or `1 h 40 m`. A negative `durationMin`, from clock skew, reads as `0 min`. */
export function formatDuration(durationMin: number): string {
  const seconds = Math.round(durationMin * 60);
  if (seconds > 0 && seconds < 60) return `${seconds} s`;
  const minutes = Math.max(0, Math.round(durationMin));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} m`;
}

/** The completed minutes from `start` to `now`, as a timer counts them. */
export function formatElapsed(start: Instant, now: Instant): string {
  return formatDuration(Math.floor(getMinutesBetween(start, now)));
}

/** A closed session is rounded, as in every total and report. An open one counts like a timer. */
export function formatSessionDuration({ start, end }: SessionTimes, now: Instant): string {
  return end === null ? formatElapsed(start, now) : formatDuration(getMinutesBetween(start, end));
}

/** `0:07`, `52:10` or `1:32:08`. A negative `elapsedMs` reads as `0:00`. */
export function formatTimer(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  const padUnit = (count: number): string => String(count % 60).padStart(2, '0');
  return minutes < 60
    ? `${minutes}:${padUnit(seconds)}`
    : `${Math.floor(minutes / 60)}:${padUnit(minutes)}:${padUnit(seconds)}`;
}

/** `1 nap` or `1,204 naps`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** `133 ml` or `4.5 oz`. */
export function formatAmount(amountMl: number, unit: AmountUnit): string {
  return `${convertFromMl(amountMl, unit)} ${unit}`;
}
