import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MoonIllustration } from '@/app/components/artwork/MoonIllustration';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import type { StorageMode } from '@/app/domain/settings';
import { SharingIllustration } from '@/app/screens/account/parts/SharingIllustration';
import { StorageModeOptions } from '@/app/screens/account/parts/StorageModeOptions';
import { useAddBabyLocally } from '@/app/screens/account/parts/useAddBabyLocally';
import type { ScreenProps } from '@/app/screens/routes';

export function StorageChoiceScreen({
  navigation,
  route,
}: ScreenProps<'StorageChoice'>): ReactElement {
  const { profile } = route.params;
  const addBabyLocally = useAddBabyLocally();
  const [mode, setMode] = useState<StorageMode>('local');
  const footer =
    mode === 'local' ? (
      <Button label="Start logging" onPress={() => addBabyLocally(profile)} />
    ) : (
      <Button
        label="Continue with email"
        onPress={() => navigation.navigate('SignIn', { profile })}
      />
    );

  return (
    <StackScreen title="Where to keep the log" footer={footer}>
      <View className="grow items-center justify-center">
        {mode === 'local' ? (
          <MoonIllustration isAwake={false} width={160} />
        ) : (
          <SharingIllustration height={120} />
        )}
      </View>
      <StorageModeOptions value={mode} onChange={setMode} />
      <View>
        <Text variant="detail" tone="muted" className="text-center">
          You can change this at any time in Settings.
        </Text>
        <Button
          variant="link"
          icon="lock-closed-outline"
          label="About your privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </StackScreen>
  );
}
