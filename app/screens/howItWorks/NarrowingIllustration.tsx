import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';

import { RangeTrack } from './RangeTrack';

const AXIS = { lowMin: 0, highMin: 100 };

/** A drawing, not the baby's data: its values are positions on `AXIS`. */
const STAGES = [
  { label: 'Varied', range: { lowMin: 8, highMin: 92 }, gapsMin: [16, 71, 38, 85, 27, 57] },
  { label: 'Closer', range: { lowMin: 23, highMin: 77 }, gapsMin: [30, 63, 45, 70, 37, 54] },
  { label: 'Similar', range: { lowMin: 37, highMin: 63 }, gapsMin: [42, 55, 48, 58, 45, 52] },
];

export function NarrowingIllustration(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Drawing: the range narrows as naps begin at more similar times."
      className="gap-1.5 pt-2.5"
    >
      {STAGES.map(({ label, ...stage }) => (
        <View key={label} className="flex-row items-center gap-2">
          <View className="flex-1">
            <RangeTrack axis={AXIS} variant="suggested" height={24} {...stage} />
          </View>
          <Text variant="caption" tone="muted" className="min-w-[22%]">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
