import { type AmountUnit, convertFromMl, convertToMl } from '@/app/domain/amounts';
import { inferDateBefore, isUnchanged, type PickedTime } from '@/app/domain/drafts/pickedTime';
import type { Feed, FeedType } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { getTravelOffsetMin, getTravelShiftMs, unshiftInstant } from '@/app/domain/travel';
import type { FeedFields } from '@/app/domain/validation/validateFeed';
import { parseDecimal } from '@/app/import/cells/parseDecimal';

/** A feed while it is being edited. */
export interface FeedDraft {
  /** The instant, as it will be stored. */
  time: Instant;
  travelOffsetMin: number | null;
  type: FeedType;
  /** Millilitres until the user types, so that showing ounces does not round a saved amount. */
  amount: { ml: number } | { text: string };
  durationText: string;
}

export function createFeedDraft(feed: Feed): FeedDraft {
  return {
    time: feed.time,
    travelOffsetMin: getTravelOffsetMin(feed.time, feed.utcOffsetMin),
    type: feed.type,
    amount: feed.amountMl === null ? { text: '' } : { ml: feed.amountMl },
    durationText: String(feed.durationMin ?? ''),
  };
}

export function createNewFeedDraft(time: Instant, type: FeedType): FeedDraft {
  return { time, travelOffsetMin: null, type, amount: { text: '' }, durationText: '' };
}

/** The time on the clock where the feed was logged. */
export function getShownTime({ time, travelOffsetMin }: FeedDraft): Instant {
  return time + getTravelShiftMs(time, travelOffsetMin);
}

export function getAmountText({ amount }: FeedDraft, unit: AmountUnit): string {
  return 'text' in amount ? amount.text : String(convertFromMl(amount.ml, unit));
}

/** A time of day that is hours away means yesterday, as when 23:50 is picked at 00:10. */
export function setTime(draft: FeedDraft, picked: PickedTime, now: Instant): FeedDraft {
  if (isUnchanged(picked, getShownTime(draft))) return draft;
  const shownNow = getShownTime({ ...draft, time: now });
  const isFutureTime = picked.part === 'time' && picked.value > shownNow;
  const shownTime = isFutureTime ? inferDateBefore(picked.value, shownNow) : picked.value;
  return { ...draft, time: unshiftInstant(shownTime, draft.travelOffsetMin) };
}

/** Reads `4.5` or `4,5`. Null for blank text, and `NaN`, which validation refuses, for other text. */
function parseQuantity(text: string): number | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : (parseDecimal(trimmedText) ?? NaN);
}

function getAmountMl({ amount }: FeedDraft, unit: AmountUnit): number | null {
  if ('ml' in amount) return amount.ml;
  const quantity = parseQuantity(amount.text);
  return quantity === null ? null : convertToMl(quantity, unit);
}

export function getFeedFields(draft: FeedDraft, unit: AmountUnit): FeedFields {
  return {
    time: draft.time,
    type: draft.type,
    amountMl: getAmountMl(draft, unit),
    durationMin: parseQuantity(draft.durationText),
  };
}
