import type { PeriodSummary } from '@/app/domain/summaries/periodSummary';
import {
  formatDayAndMonth,
  formatOptionalDuration,
  formatTotal,
  MISSING_VALUE,
} from '@/app/text/formatSummary';
import { formatDayRange } from '@/app/text/formatTime';

import { markup } from './markup';
import type { Section } from './pagination';
import { type Column, createTableSection } from './sectionParts';

function formatWeek({ firstDay, lastDay }: PeriodSummary): string {
  return firstDay === lastDay ? formatDayAndMonth(lastDay) : formatDayRange(firstDay, lastDay);
}

const COLUMNS: Column<PeriodSummary>[] = [
  { header: 'Week', widthPercent: 14, renderCell: formatWeek },
  {
    header: markup`Complete<br>days`,
    widthPercent: 7,
    renderCell: ({ totalDays, days }) => `${totalDays.length} of ${days.length}`,
  },
  {
    header: 'Total sleep',
    widthPercent: 11,
    renderCell: ({ totals }) => markup`<b>${formatTotal(totals.sleepMin)}</b>`,
  },
  { header: 'Day sleep', widthPercent: 10, renderCell: ({ totals }) => formatTotal(totals.napMin) },
  { header: 'Naps', widthPercent: 6, renderCell: ({ totals }) => totals.napCount || MISSING_VALUE },
  {
    header: 'Night sleep',
    widthPercent: 11,
    renderCell: ({ totals }) => formatTotal(totals.nightMin),
  },
  {
    header: markup`Longest<br>stretch`,
    widthPercent: 10,
    renderCell: (week) => formatOptionalDuration(week.longestStretchNight?.longestStretchMin),
  },
  {
    header: markup`Total<br>per day`,
    widthPercent: 11,
    renderCell: ({ averages }) => markup`<b>${formatOptionalDuration(averages.totalMin)}</b>`,
  },
  {
    header: markup`Day sleep<br>per day`,
    widthPercent: 10,
    renderCell: ({ averages }) => formatOptionalDuration(averages.napMin),
  },
  {
    header: markup`Night sleep<br>per night`,
    widthPercent: 10,
    renderCell: ({ averages }) => formatOptionalDuration(averages.nightMin),
  },
];

export function createWeeklySection(weeks: readonly PeriodSummary[]): Section {
  return createTableSection({
    title: 'Weekly totals',
    columns: COLUMNS,
    rows: weeks,
    getRange: (week) => week,
  });
}
