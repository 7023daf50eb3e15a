import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Rect, type RectProps, Svg } from 'react-native-svg';

import { getSpanRect } from '@/app/components/chart/getSpanRect';
import { Text } from '@/app/components/ui/Text';
import { useTheme } from '@/app/context/ThemeContext';
import type { DayStrip } from '@/app/domain/dayStrip';
import type { Interval } from '@/app/domain/intervals';
import type { Instant } from '@/app/domain/time';
import { getFraction, getSpan } from '@/app/domain/timeline/spans';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useLayoutSize } from '@/app/hooks/useLayoutSize';
import { formatCount } from '@/app/text/formatQuantity';
import { formatTime } from '@/app/text/formatTime';

const HEIGHT = 24;
const TRACK = { y: 5, height: 14, rx: 7 };
const DASHED_OUTLINE = { strokeWidth: 1.3, strokeDasharray: '3 2' };

export function DayStripChart({ strip, now }: { strip: DayStrip; now: Instant }): ReactElement {
  const { palette } = useTheme();
  const clockFormat = useClockFormat();
  const [{ width }, onLayout] = useLayoutSize();
  const { period, sleeps, estimates, suggestedWindow, feedTimes } = strip;

  const getX = (instant: Instant): number => getFraction(instant, period) * width;
  const getShape = (interval: Interval): RectProps =>
    getSpanRect(TRACK, getSpan(interval, period), width);

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(sleeps.length, 'sleep')} since ${formatTime(period.start, clockFormat)}`}
      onLayout={onLayout}
      className="pt-2"
    >
      <Svg width={width} height={HEIGHT}>
        <Rect {...TRACK} width={width} fill={palette.inset} />
        <Rect x={getX(now) - 1} width={2} height={HEIGHT} rx={1} fill={palette.foreground} />
        {sleeps.map((sleep, index) => (
          <Rect key={index} {...getShape(sleep)} fill={palette[sleep.kind]} />
        ))}
        {estimates.map((estimate) => (
          <Rect
            key={estimate.start}
            {...getShape(estimate)}
            {...DASHED_OUTLINE}
            fill="none"
            stroke={palette[estimate.kind]}
          />
        ))}
        {suggestedWindow && (
          <Rect
            {...getShape(suggestedWindow)}
            {...DASHED_OUTLINE}
            fill={palette.accent}
            fillOpacity={0.45}
            stroke={palette.accentText}
          />
        )}
        {feedTimes.map((time, index) => (
          <Circle
            key={index}
            cx={getX(time)}
            cy={HEIGHT / 2}
            r={3.5}
            fill={palette.feed}
            stroke={palette.inset}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <View className="flex-row justify-between">
        {[period.start, (period.start + period.end) / 2, period.end].map((time) => (
          <Text key={time} variant="caption" tone="muted">
            {formatTime(time, clockFormat)}
          </Text>
        ))}
      </View>
    </View>
  );
}
