import type { AmountUnit } from '@/app/domain/amounts';
import type { PreviousFeeds } from '@/app/domain/drafts/feedDefaults';
import type { Instant } from '@/app/domain/time';
import { formatTimeSince } from '@/app/text/formatRecords';
import { type ClockFormat, formatRelativeDate, formatTime } from '@/app/text/formatTime';
import { describeFeed } from '@/app/text/labels';

interface PreviousFeedsText {
  summary: string;
  time: string;
  /** Null when `summary` already names the side, or no side was used. */
  lastSide: string | null;
}

export function describePreviousFeeds(
  { lastFeed, lastSideFeed }: PreviousFeeds,
  { now, clockFormat, unit }: { now: Instant; clockFormat: ClockFormat; unit: AmountUnit },
): PreviousFeedsText {
  const age = formatTimeSince(lastFeed.time, now) ?? formatRelativeDate(lastFeed.time, now);
  const side = lastSideFeed?.type === 'breastLeft' ? 'left' : 'right';
  return {
    summary: describeFeed(lastFeed, unit),
    time: `${formatTime(lastFeed.time, clockFormat)} · ${age}`,
    lastSide:
      lastSideFeed && lastSideFeed !== lastFeed
        ? `Last side: ${side}, at ${formatTime(lastSideFeed.time, clockFormat)}`
        : null,
  };
}
