import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';

export function FileLabel({ fileName }: { fileName: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 self-center rounded-full bg-card px-3.5 py-2">
      <Icon name="document-text-outline" size={16} color="accentText" />
      <Text variant="caption" numberOfLines={1} ellipsizeMode="middle" className="shrink">
        {fileName}
      </Text>
    </View>
  );
}
