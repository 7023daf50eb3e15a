import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Rect, Svg } from 'react-native-svg';

import { Sparkle } from '@/app/components/artwork/Sparkle';
import { useTheme } from '@/app/context/ThemeContext';
import type { ReportFormat } from '@/app/reports/reportFile';

const NIGHT_BAR_HEIGHTS = [20, 24, 21, 26, 23, 27];
const TEXT_LINE_WIDTHS = [54, 54, 34];
const COLUMN_XS = [9, 28, 47];
const ROW_YS = [12, 25, 36, 47, 58, 69, 80];

function ChartPage(): ReactElement {
  const { palette } = useTheme();
  return (
    <>
      <Rect x={9} y={11} width={28} height={6} rx={3} fill={palette.accent} />
      {NIGHT_BAR_HEIGHTS.map((height, index) => (
        <G key={index} transform={`translate(${9 + index * 9.5} ${62 - height})`}>
          <Rect y={-10.5} width={6.5} height={9} rx={2.5} fill={palette.nap} />
          <Rect width={6.5} height={height} rx={2.5} fill={palette.night} />
        </G>
      ))}
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={9}
          y={69 + index * 7}
          width={width}
          height={3}
          rx={1.5}
          fill={palette.muted}
          opacity={0.45}
        />
      ))}
    </>
  );
}

function TablePage(): ReactElement {
  const { palette } = useTheme();
  const getCellFill = (rowIndex: number): string => {
    if (rowIndex === 0) return palette.accent;
    return rowIndex % 3 === 0 ? palette.night : palette.nap;
  };
  return (
    <>
      {ROW_YS.flatMap((y, rowIndex) =>
        COLUMN_XS.map((x, columnIndex) => {
          const isColored = rowIndex === 0 || columnIndex === 0;
          return (
            <Rect
              key={`${x},${y}`}
              x={x}
              y={y}
              width={16}
              height={6}
              rx={2}
              fill={isColored ? getCellFill(rowIndex) : palette.muted}
              opacity={isColored ? 1 : 0.45}
            />
          );
        }),
      )}
    </>
  );
}

export function ReportIllustration({
  format,
  isBlank,
}: {
  format: ReportFormat;
  isBlank: boolean;
}): ReactElement {
  const { palette } = useTheme();
  const sheet = { width: 72, height: 96, rx: 9, stroke: palette.divider };
  return (
    <View aria-hidden>
      <Svg width={84} height={98} viewBox="0 0 96 112">
        <Rect {...sheet} fill={palette.inset} transform="translate(22 5) rotate(6)" />
        <G transform="translate(2 14) rotate(-5)">
          <Rect {...sheet} fill={palette.sheet} />
          {!isBlank && (format === 'pdf' ? <ChartPage /> : <TablePage />)}
        </G>
        <Sparkle cx={86} cy={9} radius={7} />
      </Svg>
    </View>
  );
}
