import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

const SWATCH_CLASS_NAMES = {
  Night: 'h-3.5 w-3.5 rounded bg-night',
  Nap: 'h-2.5 w-3 rounded-[3px] bg-nap',
  Feed: 'h-1.5 w-1.5 rounded-full bg-feed',
  Suggested: 'h-1 w-3 rounded-full bg-accentText',
};

export function Legend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1 pt-1.5">
      {Object.entries(SWATCH_CLASS_NAMES).map(([label, className]) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className={className} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
