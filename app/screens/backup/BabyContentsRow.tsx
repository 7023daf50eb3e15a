import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { Text } from '@/app/components/ui/Text';

interface BabyContentsRowProps {
  name: string;
  contents: string;
}

export function BabyContentsRow({ name, contents }: BabyContentsRowProps): ReactElement {
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 py-2.5">
      <Avatar name={name} size={32} />
      <View className="flex-1">
        <Text variant="heading" className="text-[16px] leading-[22px]">
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {contents}
        </Text>
      </View>
    </View>
  );
}
