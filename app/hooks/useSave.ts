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

  return async function save(write): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    // An earlier Undo or retry would act on a state that this write replaces.
    hideToast();
    try {
      await write();
    } catch {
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
