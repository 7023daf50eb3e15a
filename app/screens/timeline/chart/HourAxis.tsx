import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { useClockFormat } from '@/app/hooks/useFormats';

import { AXIS_LABELS } from '../describeTimeline';

const INNER_COLUMN = { view: 'flex-[2] items-center', text: 'text-center' };

/** The outer labels take half a column each, which centres the others on their grid lines. */
const COLUMNS = [
  { view: 'flex-1 items-start', text: 'text-left' },
  INNER_COLUMN,
  INNER_COLUMN,
  INNER_COLUMN,
  { view: 'flex-1 items-end', text: 'text-right' },
];

export function HourAxis(): ReactElement {
  const labels = AXIS_LABELS[useClockFormat()];
  return (
    <View aria-hidden className="flex-row">
      {COLUMNS.map((classNames, index) => (
        <View key={index} className={classNames.view}>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.4}
            className={`w-14 text-[12px] leading-[18px] ${classNames.text}`}
          >
            {labels[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}
