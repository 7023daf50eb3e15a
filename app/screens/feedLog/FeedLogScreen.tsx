import type { ReactElement } from 'react';

import { DateTimeField } from '@/app/components/DateTimeField';
import { FormActions } from '@/app/components/FormActions';
import { PickerField } from '@/app/components/picker/PickerField';
import { RecordSummary } from '@/app/components/RecordSummary';
import { StackScreen } from '@/app/components/StackScreen';
import { TravelNotice } from '@/app/components/TravelNotice';
import { UnsavedChangesGuard } from '@/app/components/UnsavedChangesGuard';
import { FEED_TYPES } from '@/app/domain/records';
import { useAmountUnit } from '@/app/hooks/useFormats';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useNow } from '@/app/hooks/useNow';
import type { ScreenProps } from '@/app/screens/routes';
import { formatShortName } from '@/app/text/formatShortName';
import { FEED_TYPE_LABELS } from '@/app/text/labels';
import { describeFeedErrors } from '@/app/text/validationMessages';

import { getShownTime, setTime } from './feedDraft';
import { LastFeedHint } from './LastFeedHint';
import { QuantityFields } from './QuantityFields';
import { useFeedForm } from './useFeedForm';

const TYPE_OPTIONS = FEED_TYPES.map((value) => ({ value, label: FEED_TYPE_LABELS[value] }));

export function FeedLogScreen({ route }: ScreenProps<'FeedLog'>): ReactElement {
  const log = useFormLog();
  const now = useNow();
  const form = useFeedForm(log, route.params, now);
  const { feed, previousFeeds, draft, changeDraft } = form;
  const messages = describeFeedErrors(form.errors, useAmountUnit());

  return (
    <StackScreen
      title={feed ? 'Edit feed' : 'Add a feed'}

      footer={
        <FormActions onSave={form.saveDraft} onDelete={feed && (() => form.deleteFeed(feed))} />
      }
    >
      <RecordSummary
        kind="feed"
        label={`Feed for ${formatShortName(log.baby.name)}`}
        figure={FEED_TYPE_LABELS[draft.type]}
      >
        {previousFeeds && <LastFeedHint previousFeeds={previousFeeds} now={now} />}
      </RecordSummary>
      <PickerField
        label="Type"
        options={TYPE_OPTIONS}
        value={draft.type}
        onChange={(type) => changeDraft({ type })}
      />
      <DateTimeField
        label="When"
        controlName="Feed"
        value={getShownTime(draft)}
        now={now}
        error={messages.time}
        onChange={(picked) => changeDraft(setTime(draft, picked, now))}
      />
      <QuantityFields
        draft={draft}
        lastFeed={previousFeeds?.lastFeed}
        amountError={messages.amountMl}
        durationError={messages.durationMin}
        onChange={changeDraft}
      />
      {draft.travelOffsetMin !== null && <TravelNotice />}
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </StackScreen>
  );
}
