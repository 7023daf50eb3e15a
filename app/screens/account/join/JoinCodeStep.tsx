import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';

import { JOIN_CODE_LENGTH, parseJoinCode } from '../codes';
import { CodeField } from '../parts/CodeField';
import { SharingIllustration } from '../parts/SharingIllustration';

interface JoinCodeStepProps {
  code: string;
  error: string | undefined;
  isBusy: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

export function JoinCodeStep({
  code,
  error,
  isBusy,
  onChange,
  onSubmit,
}: JoinCodeStepProps): ReactElement {
  const { navigate } = useAppNavigation();
  const isOnboarding = useAppState((state) => state.logs.length === 0);
  const canRestoreAccount = !useIsSignedIn() || isOnboarding;
  const isComplete = code.length === JOIN_CODE_LENGTH;
  return (
    <StackScreen
      title="Join or sign in"
      footer={<Button label="Join" isBusy={isBusy} isDisabled={!isComplete} onPress={onSubmit} />}
    >
      <SharingIllustration height={130} />
      <CodeField
        label="Invite code"
        hint="Your partner gets one in Settings, under Partner."
        length={JOIN_CODE_LENGTH}
        value={code}
        error={error}
        onChangeText={(text) => onChange(parseJoinCode(text))}
        onSubmitEditing={isComplete && !isBusy ? onSubmit : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        // Both show Latin letters without word suggestions.
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
      />
      {canRestoreAccount && (
        <View className="pt-4">
          <ListSection title="New phone?">
            <LinkRow
              icon="cloud-download"
              label="Sign in to your account"
              description="Brings back your synced logs"
              onPress={() => navigate('SignIn')}
            />
          </ListSection>
        </View>
      )}
    </StackScreen>
  );
}
