import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Legend, LegendItem } from '@/app/components/chart/Legend';
import { HeroFigure } from '@/app/components/HeroFigure';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { type DurationRange, getMidpointMin } from '@/app/domain/baseline';
import { formatMinuteRange } from '@/app/text/formatDurationRange';
import { formatCount } from '@/app/text/formatQuantity';

import type { Explanation } from './explainSuggestions';
import { RangeTrack } from './RangeTrack';

const AXIS_STEP_MIN = 30;
const AXIS_PADDING_MIN = 10;
const BAND_SWATCH = 'h-2.5 w-4 rounded-full border-[1.5px]';

function getAxis({ range, baseline, gapsMin }: Explanation): DurationRange {
  const lowMin = Math.min(range.lowMin, baseline.lowMin, ...gapsMin) - AXIS_PADDING_MIN;
  const highMin = Math.max(range.highMin, baseline.highMin, ...gapsMin) + AXIS_PADDING_MIN;
  return {
    lowMin: Math.max(0, Math.floor(lowMin / AXIS_STEP_MIN) * AXIS_STEP_MIN),
    highMin: Math.ceil(highMin / AXIS_STEP_MIN) * AXIS_STEP_MIN,
  };
}

interface CurrentRangeCardProps {
  name: string;
  explanation: Explanation;
}

export function CurrentRangeCard({ name, explanation }: CurrentRangeCardProps): ReactElement {
  const { range, baseline, gapsMin } = explanation;
  const axis = getAxis(explanation);
  const napCount = formatCount(gapsMin.length, 'recent nap');
  return (
    <Card className="gap-3.5 p-4">
      <View accessible>
        <Text variant="label" tone="muted">
          Nap range now
        </Text>
        <HeroFigure value={formatMinuteRange(range)} />
        <Text variant="detail" tone="muted">
          after {name} wakes
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Chart: a range of ${formatMinuteRange(range)} from ${napCount}. Typical for this age is ${formatMinuteRange(baseline)}.`}
        className="gap-1.5"
      >
        <RangeTrack axis={axis} range={range} gapsMin={gapsMin} variant="suggested" height={56} />
        <RangeTrack axis={axis} range={baseline} variant="baseline" height={12} />
        <View className="flex-row">
          <Text variant="caption" tone="muted" className="flex-1">
            {axis.lowMin}
          </Text>
          <Text variant="caption" tone="muted">
            {getMidpointMin(axis)}
          </Text>
          <Text variant="caption" tone="muted" className="flex-1 text-right">
            {axis.highMin} min
          </Text>
        </View>
        <Legend className="pt-1">
          <LegendItem label="Range" swatchClassName={`${BAND_SWATCH} border-accentText`} />
          <LegendItem
            label="Typical for this age"
            swatchClassName={`${BAND_SWATCH} border-status`}
          />
          {gapsMin.length > 0 && (
            <LegendItem label="Naps" swatchClassName="h-2 w-2 rounded-full bg-nap" />
          )}
        </Legend>
      </View>
    </Card>
  );
}
