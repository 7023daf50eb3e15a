import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { Trend } from '@/app/domain/summaries/trend';
import type { Instant } from '@/app/domain/time';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';
import { getTrendAxisLabels } from '@/app/text/trendAxisLabels';

import { describeBar } from './describeTrend';
import { getPlotY, PLOT_HEIGHT, TrendPlot } from './TrendPlot';

const MAX_LABEL_COUNT = 6;

interface TrendChartProps {
  trend: Trend;
  now: Instant;
  selectedIndex: number | null;
  /** Receives null when the selected bar is tapped again. */
  onSelect(index: number | null): void;
}

function AxisText({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2} className="text-[12px]">
      {children}
    </Text>
  );
}

export function TrendChart({ trend, now, selectedIndex, onSelect }: TrendChartProps): ReactElement {
  const [{ width }, measurePlot] = useLayoutSize();
  const slotWidth = width / trend.bars.length;
  const todayIndex = trend.unit === 'day' ? trend.bars.length - 1 : null;

  return (
    <View className="flex-row pb-6 pt-1">
      <View aria-hidden className="w-9">
        {trend.tickHours.map((hours) => (
          <View
            key={hours}
            className="absolute -mt-4 h-8 w-12 justify-center"
            style={{ top: getPlotY(hours * 60, trend) }}
          >
            <AxisText>{`${hours} h`}</AxisText>
          </View>
        ))}
      </View>
      <View onLayout={measurePlot} className="mr-1 flex-1" style={{ height: PLOT_HEIGHT }}>
        {width > 0 && (
          <View aria-hidden>
            <TrendPlot trend={trend} width={width} selectedIndex={selectedIndex} />
            {getTrendAxisLabels(trend, MAX_LABEL_COUNT).map(({ barIndex, text }) => (
              <View
                key={barIndex}
                className="absolute -ml-8 mt-1.5 w-16 items-center"
                style={{ top: PLOT_HEIGHT, left: (barIndex + 0.5) * slotWidth }}
              >
                <AxisText>{barIndex === todayIndex ? 'Today' : text}</AxisText>
              </View>
            ))}
          </View>
        )}
        <View className="absolute inset-0 flex-row">
          {trend.bars.map((bar, index) => {
            const { caption, value } = describeBar(bar, now);
            const isSelected = index === selectedIndex;
            return (
              <Pressable
                key={bar.period.lastDay}
                role="button"
                aria-label={`${caption}, ${value}`}
                aria-selected={isSelected}
                onPress={() => onSelect(isSelected ? null : index)}
                className="flex-1 rounded active:bg-divider"
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}
