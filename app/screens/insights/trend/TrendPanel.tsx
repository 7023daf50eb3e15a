import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/app/components/ui/IconButton';
import { Text } from '@/app/components/ui/Text';
import type { Insights } from '@/app/domain/summaries/insights';
import type { Instant } from '@/app/domain/time';

import { BarDetails } from './BarDetails';
import { describeAverage, describeBar, describeChart } from './describeTrend';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';

/** The chart under a headline, which shows the range's average or the selected bar. */
export function TrendPanel({ insights, now }: { insights: Insights; now: Instant }): ReactElement {
  const { trend, chartPeriod } = insights;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = selectedIndex === null ? undefined : trend.bars[selectedIndex];
  const { value, caption } = selectedBar
    ? describeBar(selectedBar, now)
    : describeAverage(chartPeriod);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View
          accessible
          aria-label={selectedBar ? `${caption}, ${value}` : describeChart(insights)}
          aria-live="polite"
          className="flex-1"
        >
          <Text variant="caption" tone={selectedBar ? 'accentText' : 'muted'}>
            {caption}
          </Text>
          <Text variant="figure">{value}</Text>
        </View>
        {selectedIndex === null ? (
          <Text variant="caption" tone="muted" className="text-right">
            {`Tap a bar\nfor its ${trend.unit}`}
          </Text>
        ) : (
          <>
            <IconButton
              icon="chevron-back"
              label={`Previous ${trend.unit}`}
              isDisabled={selectedIndex === 0}
              onPress={() => setSelectedIndex(selectedIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={`Next ${trend.unit}`}
              isDisabled={selectedIndex === trend.bars.length - 1}
              onPress={() => setSelectedIndex(selectedIndex + 1)}
            />
          </>
        )}
      </View>
      <TrendChart
        trend={trend}
        now={now}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <TrendLegend trend={trend} selectedBar={selectedBar} />
      {selectedBar && <BarDetails bar={selectedBar} />}
    </>
  );
}
