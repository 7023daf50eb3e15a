import { useState } from 'react';

import {
  getDefaultFeedType,
  getPreviousFeeds,
  type PreviousFeeds,
} from '@/app/domain/drafts/feedDefaults';
import { getChangedFields } from '@/app/domain/drafts/getChangedFields';
import { getDefaultTime } from '@/app/domain/drafts/getDefaultTime';
import type { BabyLog, Feed } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { type FeedErrors, validateFeed } from '@/app/domain/validation/validateFeed';
import { useActions } from '@/app/hooks/useAppState';
import { useAmountUnit } from '@/app/hooks/useFormats';
import { useFormSubmission } from '@/app/hooks/useFormSubmission';
import { useUndoToast } from '@/app/hooks/useUndoToast';
import type { StackRoutes } from '@/app/screens/routes';

import { createFeedDraft, createNewFeedDraft, type FeedDraft, getFeedFields } from './feedDraft';

interface FeedForm {
  /** As it was when the form opened. Undefined while adding a feed. */
  feed: Feed | undefined;
  /** Null while editing a saved feed. */
  previousFeeds: PreviousFeeds | null;
  draft: FeedDraft;
  errors: FeedErrors | null;
  hasChanges: boolean;
  isSaved: boolean;
  changeDraft(patch: Partial<FeedDraft>): void;
  saveDraft(): void;
  deleteFeed(feed: Feed): void;
}

export function useFeedForm(
  log: BabyLog,
  { feedId, date }: StackRoutes['FeedLog'],
  now: Instant,
): FeedForm {
  const actions = useActions();
  const unit = useAmountUnit();
  const showUndoToast = useUndoToast();
  const { errors, isSaved, submitForm } = useFormSubmission<FeedErrors>();
  const defaultTime = getDefaultTime(date, now);
  const [feed] = useState(() =>
    feedId ? log.feeds.findLast(({ id }) => id === feedId) : undefined,
  );
  const [previousFeeds] = useState(() => (feed ? null : getPreviousFeeds(log.feeds, defaultTime)));
  const [initialDraft] = useState(() =>
    feed
      ? createFeedDraft(feed)
      : createNewFeedDraft(defaultTime, getDefaultFeedType(previousFeeds?.lastFeed)),
  );
  const [draft, setDraft] = useState(initialDraft);
  const fields = getFeedFields(draft, unit);
  const changes = getChangedFields(getFeedFields(initialDraft, unit), fields);

  return {
    feed,
    previousFeeds,
    draft,
    // After a refused save, each error stays until its own field is corrected.
    errors: errors && validateFeed(fields, { now, previous: feed }),
    hasChanges: Object.keys(changes).length > 0,
    isSaved,
    changeDraft: (patch) => setDraft((current) => ({ ...current, ...patch })),
    saveDraft: () =>
      submitForm(async () => {
        if (feed) return actions.updateFeed(feed, changes);
        const result = await actions.addFeed(log.baby.id, fields);
        if (result.ok) showUndoToast('Feed saved', () => actions.deleteFeed(result.value));
        return result;
      }),
    deleteFeed: (deleted) =>
      submitForm(async () => {
        await actions.deleteFeed(deleted);
        showUndoToast('Feed deleted', () => actions.restoreFeed(deleted));
        return { ok: true, value: deleted };
      }),
  };
}
