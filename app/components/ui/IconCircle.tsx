import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

export function IconCircle({ name }: { name: IconName }): ReactElement {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-accent">
      <Icon name={name} size={17} color="onAccent" />
    </View>
  );
}
