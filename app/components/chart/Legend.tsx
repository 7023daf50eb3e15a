import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '../ui/Text';

interface LegendItemProps {
  label: string;
  /** The size, shape and colour of the chart's mark. */
  swatchClassName: string;
}

export function LegendItem({ label, swatchClassName }: LegendItemProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={swatchClassName} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export function Legend({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`flex-row flex-wrap gap-x-3 gap-y-1 ${className}`} {...props} />;
}
