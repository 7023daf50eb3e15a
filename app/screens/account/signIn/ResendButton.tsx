import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { describeRequestError } from '@/app/api/describeRequestError';
import { Button } from '@/app/components/ui/Button';
import { FieldError } from '@/app/components/ui/FieldError';
import { Text } from '@/app/components/ui/Text';
import { useServices } from '@/app/context/RuntimeContext';
import { useShowToast } from '@/app/context/ToastContext';
import { SECOND_MS } from '@/app/domain/time';
import { useNow } from '@/app/hooks/useNow';
import { useSync } from '@/app/hooks/useSync';

/** A new code cancels the previous one, which may still be on its way. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendButtonProps {
  email: string;
  onCodeSent(): void;
}

export function ResendButton({ email, onCodeSent }: ResendButtonProps): ReactElement {
  const { api } = useSync();
  const { clock } = useServices();
  const showToast = useShowToast();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const request = useMutation({
    mutationFn: () => api.requestCode({ email }),
    onSuccess() {
      setSentAt(clock.getNow());
      showToast({ message: 'New code sent' });
      onCodeSent();
    },
  });

  const remainingSeconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / SECOND_MS);
  if (remainingSeconds > 0) {
    return (
      <Text variant="detail" tone="muted" className="py-[17px] text-center">
        {`You can ask for a new code in ${remainingSeconds} s`}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label="Send a new code"
        isBusy={request.isPending}
        onPress={request.mutate}
      />
      {request.isError && <FieldError message={describeRequestError(request.error)} />}
    </>
  );
}
