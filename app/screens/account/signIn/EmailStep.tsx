import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import * as z from 'zod/mini';

import { ApiError, getApiErrorCode } from '@/app/api/ApiError';
import { describeRequestError } from '@/app/api/describeRequestError';
import { InfoRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { FieldError } from '@/app/components/ui/FieldError';
import { TextField } from '@/app/components/ui/TextField';
import { useSync } from '@/app/hooks/useSync';

import { SignInIntroduction } from './SignInIntroduction';

/** Catches typing mistakes without a connection. The server has the complete rule. */
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ });

interface EmailStepProps {
  introduction: string;
  initialEmail: string;
  secondaryAction?: ReactNode;
  onCodeSent(email: string): void;
}

export function EmailStep({
  introduction,
  initialEmail,
  secondaryAction,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { api } = useSync();
  const [emailText, setEmailText] = useState(initialEmail);
  const request = useMutation({
    async mutationFn() {
      const email = emailText.trim().toLowerCase();
      if (!emailSchema.safeParse(email).success) {
        throw new ApiError('invalidEmail', 'email must have the form name@domain.tld');
      }
      await api.requestCode({ email });
      onCodeSent(email);
    },
  });
  const isEmailInvalid = getApiErrorCode(request.error) === 'invalidEmail';
  const requestCode = (): void => {
    if (!request.isPending) request.mutate();
  };

  return (
    <StackScreen
      title="Sign in"
      footer={<Button label="Send code" isBusy={request.isPending} onPress={requestCode} />}
    >
      <SignInIntroduction>{introduction}</SignInIntroduction>
      <TextField
        label="Email"
        placeholder="name@example.com"
        value={emailText}
        error={isEmailInvalid ? describeRequestError(request.error) : undefined}
        onChangeText={(text) => {
          setEmailText(text);
          if (request.isError) request.reset();
        }}
        onSubmitEditing={requestCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        maxLength={254}
      />
      {request.isError && !isEmailInvalid && (
        <FieldError message={describeRequestError(request.error)} />
      )}
      {secondaryAction}
      <ListSection>
        <InfoRow
          icon="key"
          label="No password"
          description="You get a six-digit code by email. A new address gets a new account."
        />
        <InfoRow
          icon="mail"
          label="No other mail"
          description="Your address is used to sign in, and shown to people you share a log with."
        />
      </ListSection>
    </StackScreen>
  );
}
