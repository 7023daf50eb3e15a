import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Result } from '@/app/domain/result';

import { useSave } from './useSave';

interface FormSubmission<Errors> {
  /** Why the last write was refused. */
  errors: Errors | null;
  isSaved: boolean;
  clearErrors(): void;
  /** Does nothing once a write has succeeded, because the form stays tappable while it closes. */
  submitForm(write: () => Promise<Result<unknown, Errors>>): void;
}

/** The state of a form that closes after one successful store write. */
export function useFormSubmission<Errors>(): FormSubmission<Errors> {
  const save = useSave();
  const [errors, setErrors] = useState<Errors | null>(null);
  const [isSaved, setSaved] = useState(false);
  return {
    errors,
    isSaved,
    clearErrors: () => setErrors(null),
    submitForm(write) {
      if (isSaved) return;
      // The keyboard could cover the errors of a refused write.
      Keyboard.dismiss();
      void save(async () => {
        const result = await write();
        setErrors(result.ok ? null : result.error);
        setSaved(result.ok);
      });
    },
  };
}
