import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { useTheme } from '@/app/context/ThemeContext';

import type { SleepRowText } from './describeHandoff';

interface SleepRowProps {
  row: SleepRowText;
  /** An estimate has a dashed mark, as on Home's day strip. */
  isEstimate?: boolean;
}

export function SleepRow({ row, isEstimate = false }: SleepRowProps): ReactElement {
  const color = useTheme().palette[row.kind];
  return (
    <View accessible className="flex-row items-center gap-2">
      <View
        className={`h-4 w-4 rounded-full ${isEstimate ? 'border-2 border-dashed' : ''}`}
        style={isEstimate ? { borderColor: color } : { backgroundColor: color }}
      />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading" className="shrink">
          {row.text}
        </Text>
        {row.duration !== null && (
          <Text variant="detail" tone="muted">
            {row.duration}
          </Text>
        )}
      </View>
    </View>
  );
}
