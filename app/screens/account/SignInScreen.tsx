import type { ReactElement } from 'react';

import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn } from '@/app/hooks/useSync';
import type { ScreenProps } from '@/app/screens/routes';

import { describeUpload } from './parts/describeUpload';
import { useAddBabyLocally } from './parts/useAddBabyLocally';
import { ConnectStep } from './signIn/ConnectStep';
import { SignInSteps } from './signIn/SignInSteps';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const profile = route.params?.profile;
  const isSignedIn = useIsSignedIn();
  const uploadText = useAppState(describeUpload);
  const addBabyLocally = useAddBabyLocally();
  const skipButton = profile && (
    <Button
      variant="link"
      label="Start on this phone for now"
      onPress={() => addBabyLocally(profile)}
    />
  );

  if (isSignedIn) {
    return (
      <StackScreen title="Sign in">
        <ConnectStep profile={profile} secondaryAction={skipButton} />
      </StackScreen>
    );
  }
  return (
    <SignInSteps
      introduction={uploadText ?? 'Your log follows your email to any phone.'}
      secondaryAction={skipButton}
    />
  );
}
