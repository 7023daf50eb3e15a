import { getAdjustedAge, getChronologicalAge, isAgeAdjusted } from '@/app/domain/age';
import type { Baby } from '@/app/domain/records';
import { countLoggedDays, type PeriodSummary } from '@/app/domain/summaries/periodSummary';
import { type Instant, parseCalendarDate } from '@/app/domain/time';
import { formatAge } from '@/app/text/describeAge';
import { formatMediumDate } from '@/app/text/formatSummary';
import { formatLongDate } from '@/app/text/formatTime';

import { markup } from './markup';
import { createFixedSection, type Section } from './pagination';

const HEIGHT_PX = 80;
/** A longer name is set smaller, so that 40 full-width characters fit on one line. */
const MAX_LARGE_NAME_LENGTH = 23;

function describeBirth({ birthDate, premature, gestationalWeeks }: Baby): string {
  const date = formatLongDate(parseCalendarDate(birthDate));
  return premature && gestationalWeeks !== null ? `${date}, at ${gestationalWeeks} weeks` : date;
}

/** A clinician needs the adjusted age even when the family has turned it off for suggestions. */
function describeAdjustedAge(baby: Baby, at: Instant): string {
  const adjustedBaby = { ...baby, useAdjustedAge: true };
  return isAgeAdjusted(adjustedBaby, at)
    ? formatAge(getAdjustedAge(adjustedBaby, at))
    : 'Same as age';
}

export function createProfileSection(baby: Baby, period: PeriodSummary): Section {
  const { lastDay, days } = period;
  const fields: [string, string][] = [
    ['Born', describeBirth(baby)],
    [`Age on ${formatMediumDate(lastDay)}`, formatAge(getChronologicalAge(baby, lastDay))],
    ['Adjusted age', describeAdjustedAge(baby, lastDay)],
    [
      'Days logged',
      `${countLoggedDays(period)} of ${days.length}, ${period.totalDays.length} complete`,
    ],
  ];
  return createFixedSection(
    HEIGHT_PX,
    markup`
      <h1 class="truncated ${baby.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${baby.name}</h1>
      <dl class="row profile">
        ${fields.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}
      </dl>`,
  );
}
