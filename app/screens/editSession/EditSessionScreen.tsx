import type { ReactElement } from 'react';

import { FormActions } from '@/app/components/FormActions';
import { StackScreen } from '@/app/components/StackScreen';
import { TravelNotice } from '@/app/components/TravelNotice';
import { UnsavedChangesGuard } from '@/app/components/UnsavedChangesGuard';
import { setFields, setKind } from '@/app/domain/drafts/sessionDraft';
import { getStoredWindow } from '@/app/domain/timeline/timelineDay';
import { useFormLog } from '@/app/hooks/useFormLog';
import { useNow } from '@/app/hooks/useNow';
import type { ScreenProps } from '@/app/screens/routes';
import { formatShortName } from '@/app/text/formatShortName';

import { RatingFields } from './RatingFields';
import { SessionSummary } from './SessionSummary';
import { SessionTimeFields } from './SessionTimeFields';
import { useSessionForm } from './useSessionForm';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>): ReactElement {
  const log = useFormLog();
  const now = useNow();
  const form = useSessionForm(log, route.params, now);
  const { session, draft, changeDraft } = form;

  return (
    <StackScreen
      title={session ? 'Edit sleep' : 'Add a sleep'}
      footer={
        <FormActions
          onSave={form.saveDraft}
          onDelete={session && (() => form.deleteSession(session))}
        />
      }
    >
      <SessionSummary
        babyName={formatShortName(log.baby.name)}
        fields={draft.fields}
        now={now}
        onKindChange={(kind) => changeDraft(setKind(draft, kind))}
      />
      <SessionTimeFields
        draft={draft}
        suggestedWindow={session ? getStoredWindow(session) : null}
        errors={form.errors}
        now={now}
        onChange={changeDraft}
      />
      <RatingFields
        fields={draft.fields}
        onChange={(patch) => changeDraft(setFields(draft, patch))}
      />
      {draft.travelOffsetMin !== null && <TravelNotice />}
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSaved={form.isSaved} />
    </StackScreen>
  );
}
