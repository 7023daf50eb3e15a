import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MoonIllustration } from '@/app/components/artwork/MoonIllustration';
import { BabyFields } from '@/app/components/babyForm/BabyFields';
import { useBabyForm } from '@/app/components/babyForm/useBabyForm';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/screens/routes';

export function BabySetupScreen({ navigation }: ScreenProps<'BabySetup'>): ReactElement {
  const form = useBabyForm();
  const openStorageChoice = (): void =>
    form.submitProfile((profile) => navigation.navigate('StorageChoice', { profile }));

  return (
    <StackScreen
      title="About your baby"
      footer={<Button label="Continue" onPress={openStorageChoice} />}
    >
      <View className="flex-row items-center gap-3">
        <MoonIllustration isAwake width={132} />
        <Text variant="detail" tone="muted" className="flex-1">
          Suggestions start from your baby’s age, then learn from the sleeps you log.
        </Text>
      </View>
      <BabyFields form={form} />
    </StackScreen>
  );
}
