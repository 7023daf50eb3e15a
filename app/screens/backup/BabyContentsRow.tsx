import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/app/components/Avatar';
import { InfoRow } from '@/app/components/ListRow';

interface BabyContentsRowProps {
  name: string;
  contents: string;
}

export function BabyContentsRow({ name, contents }: BabyContentsRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Avatar name={name} size={32} />
      <View className="flex-1">
        <InfoRow label={name} description={contents} />
      </View>
    </View>
  );
}
