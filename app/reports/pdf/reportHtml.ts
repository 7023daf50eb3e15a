import type { BabyLog } from '@/app/domain/records';
import type { DayRange } from '@/app/domain/summaries/dayRange';
import { type DaySummary, summarizeDays } from '@/app/domain/summaries/daySummary';
import { splitIntoPeriods, summarizePeriod } from '@/app/domain/summaries/periodSummary';
import { computeTrend } from '@/app/domain/summaries/trend';
import { DAYS_PER_WEEK, offsetDay } from '@/app/domain/time';
import { formatDayRangeWithYear } from '@/app/text/formatSummary';

import { trimToHistory } from '../reportRange';
import { createAveragesSection } from './averagesSection';
import { createDailySection } from './dailySection';
import { createDayChartSection } from './dayChartSection';
import { markup } from './markup';
import { createNotesSection } from './notesSection';
import { paginateSections, type Section } from './pagination';
import { createProfileSection } from './profileSection';
import type { ReportOptions } from './reportOptions';
import { PAGE_CONTENT_HEIGHT_PX, REPORT_STYLES } from './styles';
import { createTrendSection } from './trendSection';
import { createWeeklySection } from './weeklySection';

const RECENT_DAY_COUNT = 14;

/** An average over months mixes ages, so a long report averages the days up to its last session. */
function getRecentDays(days: readonly DaySummary[]): DaySummary[] {
  const lastLoggedIndex = days.findLastIndex(({ status }) => status !== 'empty');
  return (lastLoggedIndex === -1 ? days : days.slice(0, lastLoggedIndex + 1)).slice(
    -RECENT_DAY_COUNT,
  );
}

function createSections(log: BabyLog, range: DayRange, options: ReportOptions): Section[] {
  const paddedRange = {
    firstDay: offsetDay(range.firstDay, -1),
    lastDay: offsetDay(range.lastDay, 1),
  };
  const paddedDays = summarizeDays(log, paddedRange, options.now);
  const days = paddedDays.slice(1, -1);
  const period = summarizePeriod(days);
  const trend = computeTrend(days, log.baby);
  const averagedPeriod = trend.unit === 'day' ? period : summarizePeriod(getRecentDays(days));
  return [
    createProfileSection(log.baby, period),
    createAveragesSection(averagedPeriod, log.baby, options.clockFormat),
    createTrendSection(trend),
    createWeeklySection(splitIntoPeriods(days, DAYS_PER_WEEK)),
    createDailySection(days, options),
    createDayChartSection(paddedDays, options.clockFormat),
    createNotesSection(period, options.now),
  ];
}

/** The document that is printed as the PDF. It has no script and loads nothing. */
export function createReportHtml(
  log: BabyLog,
  requestedRange: DayRange,
  options: ReportOptions,
): string {
  const { name } = log.baby;
  const range = trimToHistory(requestedRange, log);
  const pages = paginateSections(createSections(log, range, options), PAGE_CONTENT_HEIGHT_PX).map(
    (sections, index, { length: pageCount }) => markup`
      <div class="page">
        <header class="row muted">
          <span class="truncated"><b>Sleep report</b> · <bdi>${name}</bdi></span>
          <span>${formatDayRangeWithYear(range)} · Page ${index + 1} of ${pageCount}</span>
        </header>
        ${sections}
      </div>`,
  );
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Sleep report for ${name}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>${pages}</body>
    </html>`.source;
}
