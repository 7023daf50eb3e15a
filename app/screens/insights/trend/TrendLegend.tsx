import type { ReactElement } from 'react';

import { Legend, LegendItem } from '@/app/components/chart/Legend';
import { hasPartialBar, type Trend, type TrendBar } from '@/app/domain/summaries/trend';
import { formatHourRange } from '@/app/text/formatDurationRange';

const SWATCH = 'h-2.5 w-2.5 rounded-[3px]';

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
    <Legend aria-hidden className="-mt-1">
      <LegendItem label="Night" swatchClassName={`${SWATCH} bg-night`} />
      <LegendItem label="Naps" swatchClassName={`${SWATCH} bg-nap`} />
      {hasPartialBar(trend) && (
        <LegendItem label="Partial" swatchClassName={`${SWATCH} border border-muted`} />
      )}
      {typicalRange && (
        <LegendItem
          label={`Typical: ${formatHourRange(typicalRange)}`}
          swatchClassName={`${SWATCH} bg-status opacity-40`}
        />
      )}
    </Legend>
  );
}
