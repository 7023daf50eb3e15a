import type { AmountUnit } from '@/app/domain/amounts';
import type { Feed, SleepSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { formatAmount, formatDuration, formatSessionDuration } from '@/app/text/formatQuantity';
import { formatSessionTimes } from '@/app/text/formatRecords';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';
import { EASE_LABELS, FEED_TYPE_LABELS, MOOD_LABELS, SLEEP_KIND_LABELS } from '@/app/text/labels';

export interface EntryText {
  title: string;
  detail: string;
  /** Empty for a feed without an amount or a duration. */
  figure: string;
}

function joinParts(parts: readonly (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeSessionEntry(
  session: SleepSession,
  now: Instant,
  clockFormat: ClockFormat,
): EntryText {
  const { kind, end, ease, mood } = session;
  const duration = formatSessionDuration(session, now);
  return {
    title: SLEEP_KIND_LABELS[kind],
    detail: joinParts([
      formatSessionTimes(session, clockFormat),
      ease && EASE_LABELS[ease],
      mood && `Woke ${MOOD_LABELS[mood].toLowerCase()}`,
    ]),
    figure: end === null ? `${duration} so far` : duration,
  };
}

export function describeFeedEntry(
  { type, time, amountMl, durationMin }: Feed,
  unit: AmountUnit,
  clockFormat: ClockFormat,
): EntryText {
  return {
    title: type === 'other' ? 'Feed' : FEED_TYPE_LABELS[type],
    detail: formatTime(time, clockFormat),
    figure: joinParts([
      amountMl !== null && formatAmount(amountMl, unit),
      durationMin !== null && formatDuration(durationMin),
    ]),
  };
}

export function describeWakeEntry(entry: { durationMin: number; isOngoing: boolean }): string {
  return `Awake ${formatDuration(entry.durationMin)}${entry.isOngoing ? ' so far' : ''}`;
}
