import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './ui/Text';

export function Avatar({ name, size = 42 }: { name: string; size?: number }): ReactElement {
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <Text
        variant="figure"
        tone="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.48, lineHeight: size * 0.62 }}
      >
        {initial}
      </Text>
    </View>
  );
}
