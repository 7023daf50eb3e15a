import type { AmountUnit } from '@/app/domain/amounts';
import type { Feed } from '@/app/domain/records';
import { getSum } from '@/app/domain/statistics';
import type { DaySummary } from '@/app/domain/summaries/daySummary';
import { formatAmount } from '@/app/text/formatQuantity';
import {
  DAY_STATUS_LABELS,
  formatOptionalDuration,
  formatTotal,
  formatWeekdayDate,
  MISSING_VALUE,
} from '@/app/text/formatSummary';
import { formatTimeRange } from '@/app/text/formatTime';

import { markup } from './markup';
import type { Section } from './pagination';
import type { ReportOptions } from './reportOptions';
import { type Column, createTableSection } from './sectionParts';

function formatTotalAmount(feeds: readonly Feed[], amountUnit: AmountUnit): string {
  const amountMl = getSum(feeds.map((feed) => feed.amountMl ?? 0));
  return amountMl === 0 ? MISSING_VALUE : formatAmount(amountMl, amountUnit);
}

function createColumns({ clockFormat, amountUnit }: ReportOptions): Column<DaySummary>[] {
  return [
    { header: 'Date', widthPercent: 10, renderCell: ({ dayStart }) => formatWeekdayDate(dayStart) },
    {
      header: 'Total sleep',
      widthPercent: 9,
      renderCell: ({ totalMin }) => markup`<b>${formatTotal(totalMin)}</b>`,
    },
    { header: 'Day sleep', widthPercent: 9, renderCell: ({ napMin }) => formatTotal(napMin) },
    { header: 'Naps', widthPercent: 5, renderCell: ({ napCount }) => napCount || MISSING_VALUE },
    {
      header: 'Night sleep',
      widthPercent: 9,
      renderCell: ({ night }) => formatOptionalDuration(night?.sleepMin),
    },
    {
      header: 'Bedtime – wake',
      widthPercent: 15.5,
      renderCell: ({ night }) => (night ? formatTimeRange(night, clockFormat) : MISSING_VALUE),
    },
    {
      header: markup`Longest<br>stretch`,
      widthPercent: 9,
      renderCell: ({ night }) => formatOptionalDuration(night?.longestStretchMin),
    },
    {
      header: markup`Night<br>wakings`,
      widthPercent: 8,
      renderCell: ({ night }) => night?.wakingCount ?? MISSING_VALUE,
    },
    { header: 'Feeds', widthPercent: 6, renderCell: ({ feeds }) => feeds.length || MISSING_VALUE },
    {
      header: markup`Amount<br>entered`,
      widthPercent: 7.5,
      renderCell: ({ feeds }) => formatTotalAmount(feeds, amountUnit),
    },
    {
      header: 'Note',
      widthPercent: 12,
      renderCell: ({ status }) => markup`<small>${DAY_STATUS_LABELS[status]}</small>`,
    },
  ];
}

export function createDailySection(days: readonly DaySummary[], options: ReportOptions): Section {
  return createTableSection({
    title: 'Day by day',
    columns: createColumns(options),
    rows: days,
    getRange: ({ dayStart }) => ({ firstDay: dayStart, lastDay: dayStart }),
  });
}
