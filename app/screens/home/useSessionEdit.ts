import { useState } from 'react';

import type { SleepSession } from '@/app/domain/records';
import type { Result } from '@/app/domain/result';
import type { SessionErrors } from '@/app/domain/validation/validateSession';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import { describeSessionErrors } from '@/app/text/validationMessages';

interface SessionEdit {
  /** Why the last edit was refused. */
  errorMessage: string | undefined;
  saveEdit(edit: () => Promise<Result<SleepSession, SessionErrors>>): Promise<void>;
}

/** Saves a one-step edit of a session, for controls that have room for a single message. */
export function useSessionEdit(onSaved?: () => void): SessionEdit {
  const save = useSave();
  const [errors, setErrors] = useState<SessionErrors | null>(null);
  const messages = describeSessionErrors(errors, useClockFormat());
  return {
    errorMessage: messages.start ?? messages.end ?? messages.overlap,
    saveEdit: (edit) =>
      save(async () => {
        const result = await edit();
        setErrors(result.ok ? null : result.error);
        if (result.ok) onSaved?.();
      }),
  };
}
