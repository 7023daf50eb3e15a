import { EASES, MOODS } from '@/app/domain/records';
import type { PeriodSummary } from '@/app/domain/summaries/periodSummary';
import type { Instant } from '@/app/domain/time';
import { formatLongDate } from '@/app/text/formatTime';
import { EASE_LABELS, MOOD_LABELS } from '@/app/text/labels';

import { type Markup, markup } from './markup';
import { createFixedSection, type Section } from './pagination';
import { renderSectionTitle } from './sectionParts';

const HEIGHT_PX = 200;

/** Such as `easy 40, some effort 12, hard 3`. */
function formatTally<T extends string>(
  ratings: readonly (T | null)[],
  values: readonly T[],
  labels: Record<T, string>,
): string {
  const countRatings = (value: T): number => ratings.filter((rating) => rating === value).length;
  return values.map((value) => `${labels[value].toLowerCase()} ${countRatings(value)}`).join(', ');
}

function renderRatings({ days }: PeriodSummary): Markup | null {
  const sessions = days.flatMap((day) => day.sessions).map(({ session }) => session);
  const eases = sessions.map(({ ease }) => ease);
  const moods = sessions.map(({ mood }) => mood);
  if ([...eases, ...moods].every((rating) => rating === null)) return null;
  return markup`<p><b>Sleeps that the family rated.</b>
    Falling asleep: ${formatTally(eases, EASES, EASE_LABELS)}.
    On waking: ${formatTally(moods, MOODS, MOOD_LABELS)}.</p>`;
}

export function createNotesSection(period: PeriodSummary, now: Instant): Section {
  return createFixedSection(
    HEIGHT_PX,
    markup`
      ${renderSectionTitle('Notes')}
      <div class="notes">
        ${renderRatings(period)}
        <p><b>Days.</b> A day is its naps and the whole night that follows. A night waking is a gap
          between two logged night sleeps. Feeds are counted from midnight to midnight. Amounts are
          optional, so their sum may be less than the intake. Times are local to where they were logged.</p>
        <p><b>Averages.</b> Days in progress and days with no sleep logged are left out. Under 24 months,
          a day with a gap of over 8 hours is marked “partly logged” and left out of the day sleep, nap
          and total averages. A day with no night logged is left out of the night and total averages.</p>
        <p><b>Typical for age.</b> Total sleep in 24 hours, from the National Sleep Foundation (2015).
          Many children sleep more or less.</p>
        <p class="muted">Logged by the family in Napling and exported on ${formatLongDate(now)}.
          This is a diary, not a medical assessment.</p>
      </div>`,
  );
}
