import type { ReactElement } from 'react';
import { Circle, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';
import { type DurationRange, getWidthMin } from '@/app/domain/baseline';

const STROKE_WIDTH = 1.5;
const DOT_RADIUS = 3.5;
const DOT_INSET = 9;
const MAX_CORNER_RADIUS = 12;

const BAND_COLORS = {
  suggested: { fill: 'accent', stroke: 'accentText' },
  baseline: { fill: 'status', stroke: 'status' },
} as const;

interface RangeTrackProps {
  axis: DurationRange;
  range: DurationRange;
  variant: keyof typeof BAND_COLORS;
  height: number;
  /** One dot each, oldest first. Older dots are fainter. */
  gapsMin?: readonly number[];
}

/** A range as an outlined band on a track that spans `axis`. */
export function RangeTrack({
  axis,
  range,
  variant,
  height,
  gapsMin = [],
}: RangeTrackProps): ReactElement {
  const { palette, colorScheme } = useTheme();
  const toPercent = (lengthMin: number): string => `${(lengthMin / getWidthMin(axis)) * 100}%`;
  // Multiples of an irrational number spread the dots evenly, so equal gaps do not hide each other.
  const getDotY = (index: number): number =>
    DOT_INSET + ((0.5 + index * Math.SQRT2) % 1) * (height - 2 * DOT_INSET);
  const cornerRadius = Math.min(height / 2, MAX_CORNER_RADIUS);
  return (
    <Svg width="100%" height={height}>
      <Rect width="100%" height={height} rx={cornerRadius} fill={palette.inset} />
      <Rect
        x={toPercent(range.lowMin - axis.lowMin)}
        y={STROKE_WIDTH / 2}
        width={toPercent(getWidthMin(range))}
        height={height - STROKE_WIDTH}
        rx={cornerRadius - STROKE_WIDTH / 2}
        fill={palette[BAND_COLORS[variant].fill]}
        fillOpacity={colorScheme === 'dark' ? 0.2 : 0.4}
        stroke={palette[BAND_COLORS[variant].stroke]}
        strokeWidth={STROKE_WIDTH}
      />
      {gapsMin.map((gapMin, index) => (
        <Circle
          key={index}
          cx={toPercent(gapMin - axis.lowMin)}
          cy={getDotY(index)}
          r={DOT_RADIUS}
          fill={palette.nap}
          opacity={0.35 + (0.65 * (index + 1)) / gapsMin.length}
        />
      ))}
    </Svg>
  );
}
