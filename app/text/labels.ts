import type { AmountUnit } from '@/app/domain/amounts';
import type { Ease, Feed, FeedType, Mood, SleepKind } from '@/app/domain/records';

import { formatAmount, formatDuration } from './formatQuantity';

export const SLEEP_KIND_LABELS: Record<SleepKind, string> = { nap: 'Nap', night: 'Night' };

export const EASE_LABELS: Record<Ease, string> = {
  easy: 'Easy',
  effort: 'Some effort',
  hard: 'Hard',
};

export const MOOD_LABELS: Record<Mood, string> = { calm: 'Calm', fussy: 'Fussy' };

export const FEED_TYPE_LABELS: Record<FeedType, string> = {
  breastLeft: 'Left side',
  breastRight: 'Right side',
  breastBoth: 'Both sides',
  bottle: 'Bottle',
  other: 'Other',
};

/** `Bottle, 150 ml` or `Left side, 15 min`. */
export function describeFeed(feed: Feed, unit: AmountUnit): string {
  const parts = [FEED_TYPE_LABELS[feed.type]];
  if (feed.amountMl !== null) parts.push(formatAmount(feed.amountMl, unit));
  if (feed.durationMin !== null) parts.push(formatDuration(feed.durationMin));
  return parts.join(', ');
}
