import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { describeRequestError } from '@/app/api/describeRequestError';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import { useSync } from '@/app/hooks/useSync';

import { ResendButton } from './ResendButton';
import { SignInIntroduction } from './SignInIntroduction';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '../codes';
import { CodeField } from '../parts/CodeField';

interface CodeStepProps {
  email: string;
  secondaryAction?: ReactNode;
  onChangeEmail(): void;
  onSignedIn?(): void;
}

export function CodeStep({
  email,
  secondaryAction,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const { account } = useSync();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: (enteredCode: string) => account.signIn(email, enteredCode),
    onSuccess: () => onSignedIn?.(),
  });
  // Going back returns to the email step, which is on the same route.
  usePreventRemove(true, onChangeEmail);

  const changeCode = (text: string): void => {
    const enteredCode = parseSignInCode(text);
    if (signIn.isPending || enteredCode === code) return;
    setCode(enteredCode);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(enteredCode);
    else signIn.reset();
  };

  return (
    <StackScreen
      title="Check your email"
      footer={
        <Button
          label="Sign in"
          isBusy={signIn.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <SignInIntroduction>
        A six-digit code is on its way to <Text className="font-body-extrabold">{email}</Text>
      </SignInIntroduction>
      <CodeField
        label="Sign-in code"
        hint="It works for 10 minutes. It may land in your spam folder."
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        error={signIn.isError ? describeRequestError(signIn.error) : undefined}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      <View className="gap-1">
        <ResendButton email={email} onCodeSent={() => changeCode('')} />
        <Button variant="link" label="Use another email" onPress={onChangeEmail} />
        {secondaryAction}
      </View>
    </StackScreen>
  );
}
