import { getAdjustedAge } from '@/app/domain/age';
import { getTypicalDailySleep } from '@/app/domain/baseline';
import type { Baby } from '@/app/domain/records';
import { getNapLength, type PeriodSummary } from '@/app/domain/summaries/periodSummary';
import { getUsualTime, MIN_NIGHT_COUNT } from '@/app/domain/summaries/usualTime';
import { formatHourRange } from '@/app/text/formatDurationRange';
import { formatCount, formatDuration } from '@/app/text/formatQuantity';
import {
  formatDayAndMonth,
  formatDayRangeWithYear,
  formatMeanCount,
  formatOptionalDuration,
  MISSING_VALUE,
} from '@/app/text/formatSummary';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';

import { markup } from './markup';
import { createFixedSection, type Section } from './pagination';
import { renderSectionTitle } from './sectionParts';

const HEIGHT_PX = 176;

interface Figure {
  label: string;
  value: string;
  detail: string | null;
}

function describeSample(count: number, unit: 'day' | 'night'): string {
  return count === 0 ? 'Not enough data' : `From ${formatCount(count, unit)}`;
}

function getDurationFigures(period: PeriodSummary, baby: Baby): Figure[] {
  const { averages, nights, lastDay, longestStretchNight: longest } = period;
  const typicalRange = getTypicalDailySleep(getAdjustedAge(baby, lastDay).months);
  return [
    {
      label: 'Total sleep',
      value: formatOptionalDuration(averages.totalMin),
      detail: `Typical for age: ${formatHourRange(typicalRange)}`,
    },
    {
      label: 'Day sleep',
      value: formatOptionalDuration(averages.napMin),
      detail: describeSample(period.napDays.length, 'day'),
    },
    {
      label: 'Night sleep',
      value: formatOptionalDuration(averages.nightMin),
      detail: describeSample(nights.length, 'night'),
    },
    {
      label: 'Longest night stretch',
      value: formatOptionalDuration(averages.longestStretchMin),
      detail:
        longest &&
        `Up to ${formatDuration(longest.longestStretchMin)}, on ${formatDayAndMonth(longest.dayStart)}`,
    },
  ];
}

function getRhythmFigures(period: PeriodSummary, clockFormat: ClockFormat): Figure[] {
  const { averages, nights } = period;
  const napLength = getNapLength(period);
  const bedtime = getUsualTime(nights, 'start');
  const missingBedtime = nights.length < MIN_NIGHT_COUNT ? MISSING_VALUE : 'Varies';
  const wakeTime = getUsualTime(nights, 'end');
  return [
    {
      label: 'Feeds logged',
      value: formatMeanCount(averages.feedCount),
      detail: describeSample(period.feedDays.length, 'day'),
    },
    {
      label: 'Naps',
      value: formatMeanCount(averages.napCount),
      detail: napLength && `${formatDuration(napLength.meanMin)} each`,
    },
    {
      label: 'Usual bedtime',
      value: bedtime === null ? missingBedtime : formatTime(bedtime, clockFormat),
      detail: wakeTime === null ? null : `Usual wake: ${formatTime(wakeTime, clockFormat)}`,
    },
    {
      label: 'Night wakings',
      value: formatMeanCount(averages.wakingCount),
      detail: describeSample(nights.length, 'night'),
    },
  ];
}

export function createAveragesSection(
  period: PeriodSummary,
  baby: Baby,
  clockFormat: ClockFormat,
): Section {
  const figures = [
    ...getDurationFigures(period, baby),
    ...getRhythmFigures(period, clockFormat),
  ].map(
    ({ label, value, detail }) =>
      markup`<div><dt>${label}</dt><dd>${value}</dd><small>${detail}</small></div>`,
  );
  return createFixedSection(
    HEIGHT_PX,
    markup`
      ${renderSectionTitle(markup`An average day <small>${formatDayRangeWithYear(period)}</small>`)}
      <dl class="figures">${figures}</dl>`,
  );
}
