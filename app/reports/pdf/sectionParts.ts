import type { DayRange } from '@/app/domain/summaries/dayRange';
import { formatDayRangeWithYear } from '@/app/text/formatSummary';

import { type Markup, markup, type MarkupValue } from './markup';
import type { Section } from './pagination';
import { SECTION_TITLE_HEIGHT_PX, TABLE_HEADER_HEIGHT_PX, TABLE_ROW_HEIGHT_PX } from './styles';

const LEGEND_LABELS = {
  night: 'Night sleep',
  nap: 'Nap',
  feed: 'Feed',
  partial: 'Partial',
  typical: 'Typical for age',
};

export interface Column<Row> {
  header: MarkupValue;
  widthPercent: number;
  renderCell(row: Row): MarkupValue;
}

interface Table<Row> {
  title: string;
  className?: string;
  legend?: Markup;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRange(row: Row): DayRange;
}

/** A `false` entry is skipped. */
export function renderLegend(...entries: (keyof typeof LEGEND_LABELS | false)[]): Markup {
  const items = entries
    .filter((entry) => entry !== false)
    .map((entry) => {
      const swatch =
        entry === 'feed'
          ? markup`<circle class="feed" cx="6" cy="4.5" r="2"/>`
          : markup`<rect class="${entry}" width="9" height="9" rx="1.5"/>`;
      return markup`<span><svg width="9" height="9">${swatch}</svg>${LEGEND_LABELS[entry]}</span>`;
    });
  return markup`<small class="legend">${items}</small>`;
}

export function renderSectionTitle(title: MarkupValue, aside: MarkupValue = null): Markup {
  return markup`<div class="row title"><h2>${title}</h2>${aside}</div>`;
}

/** A table whose title on each page names the dates on that page. */
export function createTableSection<Row>(table: Table<Row>): Section {
  const { title, className = '', legend, columns, rows, getRange } = table;
  const headers = columns.map(
    ({ header, widthPercent }) => markup`<th style="width: ${widthPercent}%">${header}</th>`,
  );
  const renderRow = (row: Row): Markup =>
    markup`<tr>${columns.map(({ renderCell }) => markup`<td>${renderCell(row)}</td>`)}</tr>`;

  return {
    frameHeightPx: SECTION_TITLE_HEIGHT_PX + TABLE_HEADER_HEIGHT_PX,
    rowHeightPx: TABLE_ROW_HEIGHT_PX,
    rowCount: rows.length,
    render(startIndex, endIndex) {
      const pageRows = rows.slice(startIndex, endIndex);
      const ranges = pageRows.map(getRange);
      const dates = formatDayRangeWithYear({
        firstDay: Math.min(...ranges.map(({ firstDay }) => firstDay)),
        lastDay: Math.max(...ranges.map(({ lastDay }) => lastDay)),
      });
      return markup`
        ${renderSectionTitle(markup`${title} <small>${dates}</small>`, legend)}
        <table class="${className}">
          <thead><tr>${headers}</tr></thead>
          <tbody>${pageRows.map(renderRow)}</tbody>
        </table>`;
    },
  };
}
