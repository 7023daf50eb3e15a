import { type ReactElement, type ReactNode, useState } from 'react';

import { useAppState } from '@/app/hooks/useAppState';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInStepsProps {
  /** Says what signing in will do. */
  introduction: string;
  /** A way to go on without signing in. */
  secondaryAction?: ReactNode;
  onSignedIn?(): void;
}

export function SignInSteps({
  introduction,
  secondaryAction,
  onSignedIn,
}: SignInStepsProps): ReactElement {
  const [email, setEmail] = useState(useAppState((state) => state.account?.email ?? ''));
  const [isCodeSent, setCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <CodeStep
        email={email}
        secondaryAction={secondaryAction}
        onChangeEmail={() => setCodeSent(false)}
        onSignedIn={onSignedIn}
      />
    );
  }
  return (
    <EmailStep
      introduction={introduction}
      initialEmail={email}
      secondaryAction={secondaryAction}
      onCodeSent={(enteredEmail) => {
        setEmail(enteredEmail);
        setCodeSent(true);
      }}
    />
  );
}
