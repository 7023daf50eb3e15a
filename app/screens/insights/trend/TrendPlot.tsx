import type { ReactElement } from 'react';
import { G, Line, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/app/context/ThemeContext';
import type { SleepKind } from '@/app/domain/records';
import {
  getBarTotalMin,
  getTypicalBands,
  type Trend,
  type TrendBar,
} from '@/app/domain/summaries/trend';

export const PLOT_HEIGHT = 144;

const BAR_WIDTH_SHARE = 0.68;
const MAX_BAR_WIDTH = 24;
const MAX_CORNER_RADIUS = 6;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 2;

export function getPlotY(durationMin: number, { maxHours }: Trend): number {
  return PLOT_HEIGHT * (1 - durationMin / 60 / maxHours);
}

interface StackedBarProps {
  bar: TrendBar;
  trend: Trend;
  centerX: number;
  width: number;
}

/** Night sleep with the naps on top. A partial bar is outlined, so that colour is not the only signal. */
function StackedBar({ bar, trend, centerX, width }: StackedBarProps): ReactElement {
  const { palette } = useTheme();
  const strokeWidth = bar.isPartial ? 1 : 0;

  const renderSegment = (kind: SleepKind, topY: number, bottomY: number): ReactElement => {
    const height = Math.max(bottomY - topY, MIN_SEGMENT_HEIGHT);
    return (
      <Rect
        x={centerX - (width - strokeWidth) / 2}
        y={bottomY - height + strokeWidth / 2}
        width={width - strokeWidth}
        height={height - strokeWidth}
        rx={Math.min(width / 2, height / 2, MAX_CORNER_RADIUS)}
        fill={palette[kind]}
        fillOpacity={bar.isPartial ? 0.18 : 1}
        stroke={bar.isPartial ? palette[kind] : 'none'}
        strokeWidth={strokeWidth}
      />
    );
  };
  const nightTopY = getPlotY(bar.nightMin, trend);
  const napBottomY = bar.nightMin > 0 ? nightTopY - SEGMENT_GAP : PLOT_HEIGHT;
  return (
    <>
      {bar.nightMin > 0 && renderSegment('night', nightTopY, PLOT_HEIGHT)}
      {bar.napMin > 0 && renderSegment('nap', getPlotY(getBarTotalMin(bar), trend), napBottomY)}
    </>
  );
}

interface TrendPlotProps {
  trend: Trend;
  width: number;
  selectedIndex: number | null;
}

export function TrendPlot({ trend, width, selectedIndex }: TrendPlotProps): ReactElement {
  const { palette } = useTheme();
  const slotWidth = width / trend.bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);
  const getCenterX = (index: number): number => (index + 0.5) * slotWidth;
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {getTypicalBands(trend).map(({ firstIndex, barCount, lowMin, highMin }) => (
        <Rect
          key={firstIndex}
          x={firstIndex * slotWidth}
          y={getPlotY(highMin, trend)}
          width={barCount * slotWidth}
          height={getPlotY(lowMin, trend) - getPlotY(highMin, trend)}
          rx={4}
          fill={palette.status}
          fillOpacity={0.2}
        />
      ))}
      {trend.tickHours.map((hours) => {
        const y = getPlotY(hours * 60, trend);
        return <Line key={hours} x2={width} y1={y} y2={y} stroke={palette.divider} />;
      })}
      {selectedIndex !== null && (
        <Rect
          x={getCenterX(selectedIndex) - 0.75}
          width={1.5}
          height={PLOT_HEIGHT}
          fill={palette.accentText}
        />
      )}
      {trend.bars.map((bar, index) => (
        <G
          key={bar.period.lastDay}
          opacity={selectedIndex === null || index === selectedIndex ? 1 : 0.4}
        >
          <StackedBar bar={bar} trend={trend} centerX={getCenterX(index)} width={barWidth} />
        </G>
      ))}
    </Svg>
  );
}
