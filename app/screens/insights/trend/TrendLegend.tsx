import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { hasPartialBar, type Trend, type TrendBar } from '@/app/domain/summaries/trend';
import { formatHourRange } from '@/app/text/formatDurationRange';

function LegendEntry({
  label,
  swatchClassName,
}: {
  label: string;
  swatchClassName: string;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-[3px] ${swatchClassName}`} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

/** The typical range is that of `selectedBar`, or of the latest bar. */
export function TrendLegend({
  trend,
  selectedBar,
}: {
  trend: Trend;
  selectedBar?: TrendBar;
}): ReactElement {
  const typicalRange = selectedBar?.typicalRange ?? trend.bars.at(-1)?.typicalRange;
  return (
    <View aria-hidden className="-mt-1 flex-row flex-wrap gap-x-3 gap-y-1">
      <LegendEntry label="Night" swatchClassName="bg-night" />
      <LegendEntry label="Naps" swatchClassName="bg-nap" />
      {hasPartialBar(trend) && (
        <LegendEntry label="Partial" swatchClassName="border border-muted" />
      )}
      {typicalRange && (
        <LegendEntry
          label={`Typical: ${formatHourRange(typicalRange)}`}
          swatchClassName="bg-status opacity-40"
        />
      )}
    </View>
  );
}
