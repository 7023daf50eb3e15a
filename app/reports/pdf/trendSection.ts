import {
  getBarTotalMin,
  getTypicalBands,
  hasPartialBar,
  type Trend,
  type TrendBar,
} from '@/app/domain/summaries/trend';
import { getTrendAxisLabels } from '@/app/text/trendAxisLabels';

import { type Markup, markup } from './markup';
import { createFixedSection, type Section } from './pagination';
import { renderLegend, renderSectionTitle } from './sectionParts';
import { SECTION_TITLE_HEIGHT_PX } from './styles';

const PLOT_HEIGHT_PX = 116;
const BASELINE_Y_PX = 124;
const CHART_HEIGHT_PX = 140;
const AXIS_WIDTH_PERCENT = 4;
const MAX_BAR_WIDTH_PERCENT = 4;
const MAX_LABEL_COUNT = 14;

// Horizontal coordinates are percentages, because the page's width depends on the paper.
function renderChart(trend: Trend): Markup {
  const slotWidth = (100 - AXIS_WIDTH_PERCENT) / trend.bars.length;
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH_PERCENT);
  const getX = (slotIndex: number): number => AXIS_WIDTH_PERCENT + slotIndex * slotWidth;
  const getHeight = (minutes: number): number => (minutes / 60 / trend.maxHours) * PLOT_HEIGHT_PX;
  const getY = (minutes: number): number => BASELINE_Y_PX - getHeight(minutes);

  const renderBar = (bar: TrendBar, index: number): Markup[] => {
    const renderSegment = (className: string, topMin: number, durationMin: number): Markup =>
      markup`<rect class="${className}" x="${getX(index + 0.5) - barWidth / 2}%" width="${barWidth}%"
        y="${getY(topMin)}" height="${getHeight(durationMin)}"/>`;
    const totalMin = getBarTotalMin(bar);
    return bar.isPartial
      ? [renderSegment('partial', totalMin, totalMin)]
      : [
          renderSegment('night', bar.nightMin, bar.nightMin),
          renderSegment('nap', totalMin, bar.napMin),
        ];
  };
  const bands = getTypicalBands(trend).map(
    ({ firstIndex, barCount, lowMin, highMin }) =>
      markup`<rect class="typical" x="${getX(firstIndex)}%" width="${barCount * slotWidth}%"
        y="${getY(highMin)}" height="${getHeight(highMin - lowMin)}"/>`,
  );
  const gridLines = trend.tickHours.map((hours) => {
    const y = getY(hours * 60);
    return markup`<line class="grid" x1="${getX(0)}%" x2="100%" y1="${y}" y2="${y}"/>
      <text y="${y + 3}">${hours} h</text>`;
  });
  const labels = getTrendAxisLabels(trend, MAX_LABEL_COUNT).map(
    ({ barIndex, text }) =>
      markup`<text x="${getX(barIndex + 0.5)}%" y="${CHART_HEIGHT_PX - 3}" text-anchor="middle">${text}</text>`,
  );
  return markup`<svg width="100%" height="${CHART_HEIGHT_PX}">
    ${bands}${gridLines}${trend.bars.map(renderBar)}${labels}
  </svg>`;
}

export function createTrendSection(trend: Trend): Section {
  const title = trend.unit === 'day' ? 'Sleep per day' : 'Sleep per day, averaged by week';
  const legend = renderLegend('night', 'nap', hasPartialBar(trend) && 'partial', 'typical');
  return createFixedSection(
    SECTION_TITLE_HEIGHT_PX + CHART_HEIGHT_PX,
    markup`${renderSectionTitle(title, legend)}${renderChart(trend)}`,
  );
}
