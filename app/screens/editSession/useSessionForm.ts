import { useState } from 'react';

import { alignStart } from '@/app/domain/drafts/alignStart';
import { getChangedFields } from '@/app/domain/drafts/getChangedFields';
import { getDefaultTime } from '@/app/domain/drafts/getDefaultTime';
import {
  createNewSessionDraft,
  createSessionDraft,
  type SessionDraft,
} from '@/app/domain/drafts/sessionDraft';
import type { BabyLog, SleepSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import type { SessionErrors } from '@/app/domain/validation/validateSession';
import { useActions } from '@/app/hooks/useAppState';
import { useDeleteSession } from '@/app/hooks/useDeleteSession';
import { useFormSubmission } from '@/app/hooks/useFormSubmission';
import { useUndoToast } from '@/app/hooks/useUndoToast';
import type { StackRoutes } from '@/app/screens/routes';

interface SessionForm {
  /** As it was when the form opened. Undefined while adding a session. */
  session: SleepSession | undefined;
  draft: SessionDraft;
  errors: SessionErrors | null;
  hasChanges: boolean;
  isSaved: boolean;
  changeDraft(draft: SessionDraft): void;
  saveDraft(): void;
  deleteSession(session: SleepSession): void;
}

export function useSessionForm(
  log: BabyLog,
  { sessionId, date }: StackRoutes['EditSession'],
  now: Instant,
): SessionForm {
  const actions = useActions();
  const deleteSession = useDeleteSession();
  const showUndoToast = useUndoToast();
  const { errors, isSaved, clearErrors, submitForm } = useFormSubmission<SessionErrors>();
  const [session] = useState(() =>
    sessionId ? log.sessions.findLast(({ id }) => id === sessionId) : undefined,
  );
  const [initialDraft] = useState(() =>
    session
      ? createSessionDraft(session)
      : createNewSessionDraft(log, getDefaultTime(date, now), now),
  );
  const [draft, setDraft] = useState(initialDraft);
  const changes = getChangedFields(initialDraft.fields, draft.fields);

  return {
    session,
    draft,
    errors,
    hasChanges: Object.keys(changes).length > 0,
    isSaved,
    changeDraft(nextDraft) {
      setDraft(nextDraft);
      clearErrors();
    },
    saveDraft: () =>
      submitForm(async () => {
        const start = changes.start && alignStart(log.sessions, changes.start);
        if (session) return actions.updateSession(session, { ...changes, start });

        const fields = { ...draft.fields, start: start ?? draft.fields.start };
        const result = await actions.addSession(log.baby.id, fields);
        if (result.ok) showUndoToast('Sleep saved', () => actions.deleteSession(result.value));
        return result;
      }),
    deleteSession: (deleted) =>
      submitForm(async () => {
        await deleteSession(deleted);
        return { ok: true, value: deleted };
      }),
  };
}
