import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

import { SharingIllustration } from '../parts/SharingIllustration';

export function SharingIntroduction(): ReactElement {
  return (
    <View className="gap-1.5 px-4 pb-2">
      <SharingIllustration />
      <Text variant="figure" className="pt-1 text-center">
        Two phones, one log
      </Text>
      <Text tone="muted" className="text-center">
        Start a nap on one, end it on the other.
      </Text>
    </View>
  );
}
