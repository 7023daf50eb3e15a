import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

export function FigureTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="grow gap-1 rounded-button bg-inset p-4">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone="accentText">
        {value}
      </Text>
    </View>
  );
}
