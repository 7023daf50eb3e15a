import { useRef } from 'react';

import { useShowToast, useToastState } from '@/app/context/ToastContext';

type Save = (write: () => Promise<unknown>) => Promise<void>;

/**
 * Runs a store write. Taps are ignored while it runs. If it fails, a toast says so and offers to
 * run the same `write` again.
 */
export function useSave(): Save {
  const showToast = useShowToast();
  const hideToast = useToastState((state) => state.hideToast);
  const isSaving = useRef(false);
  const hasFailed = useRef(false);

  return async function save(write): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    if (hasFailed.current) hideToast();
    hasFailed.current = false;
    try {
      await write();
    } catch {
      hasFailed.current = true;
      showToast({
        message: 'That wasn’t saved. Your phone may be low on space.',
        action: { label: 'Try again', onPress: () => void save(write) },
        isPersistent: true,
      });
    } finally {
      isSaving.current = false;
    }
  };
}
