import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { describeRequestError } from '@/app/api/describeRequestError';
import { useShowToast } from '@/app/context/ToastContext';

import { ConfirmationSheet } from './ConfirmationSheet';

export interface RequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmationSheet>,
  'isBusy' | 'error' | 'onConfirm'
> {
  onConfirm(): Promise<unknown>;
  successMessage?: string;
}

/** A confirmation that stays open, and shows any failure, until `onConfirm` succeeds. */
export function RequestSheet({
  onConfirm,
  successMessage,
  ...sheetProps
}: RequestSheetProps): ReactElement {
  const showToast = useShowToast();
  const request = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess() {
      sheetProps.onClose();
      if (successMessage) showToast({ message: successMessage });
    },
  });
  return (
    <ConfirmationSheet
      {...sheetProps}
      isBusy={request.isPending}
      error={request.isError ? describeRequestError(request.error) : undefined}
      onConfirm={request.mutate}
    />
  );
}
