import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';
import { formatDuration } from '@/app/text/formatQuantity';

import { BarDrawing, type BarProps } from '../chart/BarDrawing';
import { BlockButtons } from '../chart/BlockButtons';
import { HourAxis } from '../chart/HourAxis';

/** The day's totals above its bar. */
export function DaySummary(props: Omit<BarProps, 'width'>): ReactElement {
  const [{ width }, measureLayout] = useLayoutSize();
  const { day } = props;
  const figures = {
    Sleep: formatDuration(day.sleepMin),
    Naps: day.napCount,
    ...(day.feeds.length > 0 && { Feeds: day.feeds.length }),
  };
  return (
    <Card className="gap-2 px-4 pb-3 pt-4">
      <View className="flex-row flex-wrap gap-x-7">
        {Object.entries(figures).map(([label, value], index) => (
          <View key={label} accessible className={index === 0 ? 'grow' : 'items-end'}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text variant="figure" tone={index === 0 ? 'accentText' : 'foreground'}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {/* The list below gives screen readers the same sessions. */}
      <View aria-hidden>
        <View onLayout={measureLayout}>
          <BarDrawing {...props} width={width} />
          <BlockButtons day={day} />
        </View>
        <HourAxis />
      </View>
    </Card>
  );
}
