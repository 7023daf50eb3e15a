import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getApiErrorCode } from '@/app/api/ApiError';
import { describeRequestError } from '@/app/api/describeRequestError';
import { useIsSignedIn, useSync } from '@/app/hooks/useSync';

import { JoinCodeStep } from './JoinCodeStep';
import { JoinedStep } from './JoinedStep';
import { SignInSteps } from '../signIn/SignInSteps';

export function JoinSteps({ initialCode }: { initialCode: string }): ReactElement {
  const { sharing } = useSync();
  const isSignedIn = useIsSignedIn();
  const [code, setCode] = useState(initialCode);
  const [isSigningIn, setSigningIn] = useState(false);
  const join = useMutation({
    mutationFn: () => sharing.joinBaby(code),
    onMutate: () => setSigningIn(false),
    onError: (error) => setSigningIn(getApiErrorCode(error) === 'unauthorized'),
  });

  if (join.isSuccess) return <JoinedStep babyId={join.data} />;
  if (isSigningIn) {
    return (
      <SignInSteps
        introduction="Sign in with your own email to accept the invite."
        onSignedIn={join.mutate}
      />
    );
  }
  return (
    <JoinCodeStep
      code={code}
      error={join.isError ? describeRequestError(join.error) : undefined}
      isBusy={join.isPending}
      onChange={(enteredCode) => {
        setCode(enteredCode);
        if (join.isError) join.reset();
      }}
      onSubmit={() => (isSignedIn ? join.mutate() : setSigningIn(true))}
    />
  );
}
