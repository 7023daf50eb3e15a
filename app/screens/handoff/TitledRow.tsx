import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

export function TitledRow({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1 py-3">
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
