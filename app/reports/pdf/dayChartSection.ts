import { format } from 'date-fns/format';

import { clipIntervals } from '@/app/domain/intervals';
import { getWallClockMinute } from '@/app/domain/summaries/dayRange';
import type { DaySummary } from '@/app/domain/summaries/daySummary';
import { createTimeOfDay } from '@/app/domain/summaries/usualTime';
import { MINUTES_PER_DAY } from '@/app/domain/time';
import { formatWeekdayDate } from '@/app/text/formatSummary';
import type { ClockFormat } from '@/app/text/formatTime';

import { type Markup, markup } from './markup';
import type { Section } from './pagination';
import { createTableSection, renderLegend } from './sectionParts';
import { TABLE_ROW_HEIGHT_PX } from './styles';

/** In wall-clock minutes after midnight. A row runs from 08:00 to 08:00, which keeps most nights whole. */
const AXIS = { start: 8 * 60, end: 8 * 60 + MINUTES_PER_DAY };
const TICK_MINUTES = Array.from({ length: 13 }, (_, index) => AXIS.start + index * 120);
const MIN_BLOCK_WIDTH_PERCENT = 0.2;

/** A day, with its own records and those of the days on either side. */
type ChartRow = Pick<DaySummary, 'dayStart' | 'sessions' | 'feeds'>;

function getXPercent(minute: number): number {
  return ((minute - AXIS.start) / MINUTES_PER_DAY) * 100;
}

const GRID = markup`${TICK_MINUTES.map((minute) => {
  const x = getXPercent(minute);
  return markup`<line class="${minute === MINUTES_PER_DAY ? 'midnight' : 'grid'}" x1="${x}%" x2="${x}%" y2="100%"/>`;
})}<line class="grid" x2="100%" y1="100%" y2="100%"/>`;

function renderAxis(clockFormat: ClockFormat): Markup {
  const labels = TICK_MINUTES.slice(0, -1).map((minute) => {
    const text = format(createTimeOfDay(minute), clockFormat === '24h' ? 'HH:mm' : 'h aaa');
    return markup`<text x="${getXPercent(minute)}%" y="9" text-anchor="middle">${text}</text>`;
  });
  return markup`<svg width="100%" height="11">${labels}</svg>`;
}

function renderRow({ dayStart, sessions, feeds }: ChartRow): Markup {
  const spans = sessions.map(({ session, shifted }) => ({
    kind: session.kind,
    start: getWallClockMinute(dayStart, shifted.start),
    end: getWallClockMinute(dayStart, shifted.end),
  }));
  const blocks = clipIntervals(spans, AXIS).map(({ kind, start, end }) => {
    const width = Math.max(getXPercent(end) - getXPercent(start), MIN_BLOCK_WIDTH_PERCENT);
    return markup`<rect class="${kind}" x="${getXPercent(start)}%" width="${width}%" y="6" height="11" rx="1.5"/>`;
  });
  const feedMarks = feeds
    .map(({ time }) => getWallClockMinute(dayStart, time))
    .filter((minute) => minute >= AXIS.start && minute < AXIS.end)
    .map((minute) => markup`<circle class="feed" cx="${getXPercent(minute)}%" cy="3.2" r="1.7"/>`);
  return markup`<svg width="100%" height="${TABLE_ROW_HEIGHT_PX}">${GRID}${blocks}${feedMarks}</svg>`;
}

/** `paddedDays` has one day more at each end than is drawn, because records reach into adjacent rows. */
export function createDayChartSection(
  paddedDays: readonly DaySummary[],
  clockFormat: ClockFormat,
): Section {
  const rows = paddedDays.slice(1, -1).map(({ dayStart }, index): ChartRow => {
    const nearbyDays = paddedDays.slice(index, index + 3);
    return {
      dayStart,
      sessions: nearbyDays.flatMap(({ sessions }) => sessions),
      feeds: nearbyDays.flatMap(({ feeds }) => feeds),
    };
  });
  return createTableSection<ChartRow>({
    title: '24-hour chart',
    className: 'chart',
    legend: renderLegend('night', 'nap', rows.some(({ feeds }) => feeds.length > 0) && 'feed'),
    columns: [
      {
        header: 'Date',
        widthPercent: 11,
        renderCell: ({ dayStart }) => formatWeekdayDate(dayStart),
      },
      { header: renderAxis(clockFormat), widthPercent: 89, renderCell: renderRow },
    ],
    rows,
    getRange: ({ dayStart }) => ({ firstDay: dayStart, lastDay: dayStart }),
  });
}
