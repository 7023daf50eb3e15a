import { useShowToast } from '@/app/context/ToastContext';
import type { SleepSession } from '@/app/domain/records';

import { useActions } from './useAppState';
import { useUndoToast } from './useUndoToast';

/** Deletes a session and offers Undo. Like a store action, it rejects when the write fails. */
export function useDeleteSession(): (session: SleepSession) => Promise<void> {
  const actions = useActions();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();

  const restoreSession = async (session: SleepSession): Promise<void> => {
    const result = await actions.restoreSession(session);
    if (!result.ok) showToast({ message: 'That sleep can’t come back while another is going on.' });
  };

  return async (session) => {
    await actions.deleteSession(session);
    showUndoToast('Sleep deleted', () => restoreSession(session));
  };
}
