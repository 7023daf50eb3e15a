import type { Instant } from '../time';
import { getNapLength, type PeriodSummary } from './periodSummary';
import { getUsualTime } from './usualTime';

/** The fewest naps, nights or days that a figure is taken from. */
const MIN_SAMPLE_COUNT = 3;
/** The fewest complete days that each of two weeks needs for them to be compared. */
const MIN_COMPARED_DAY_COUNT = 4;

export type Observation =
  | { type: 'napLength'; meanMin: number }
  | { type: 'bedtime' | 'morningWake'; time: Instant }
  | { type: 'nightWakings'; meanCount: number; nightCount: number; wakingNightCount: number }
  | { type: 'weeklyChange'; differenceMin: number }
  | { type: 'feeds'; meanCount: number };

function observeNapLength(week: PeriodSummary): Observation | null {
  const napLength = getNapLength(week);
  if (!napLength || napLength.napCount < MIN_SAMPLE_COUNT) return null;
  return { type: 'napLength', meanMin: napLength.meanMin };
}

function observeUsualTime(
  { nights }: PeriodSummary,
  type: 'bedtime' | 'morningWake',
): Observation | null {
  const time = getUsualTime(nights, type === 'bedtime' ? 'start' : 'end');
  return time === null ? null : { type, time };
}

function observeNightWakings({ nights, averages }: PeriodSummary): Observation | null {
  if (averages.wakingCount === null || nights.length < MIN_SAMPLE_COUNT) return null;
  return {
    type: 'nightWakings',
    meanCount: averages.wakingCount,
    nightCount: nights.length,
    wakingNightCount: nights.filter(({ wakingCount }) => wakingCount > 0).length,
  };
}

function getComparableTotalMin({ totalDays, averages }: PeriodSummary): number | null {
  return totalDays.length < MIN_COMPARED_DAY_COUNT ? null : averages.totalMin;
}

function observeWeeklyChange(week: PeriodSummary, previousWeek: PeriodSummary): Observation | null {
  const totalMin = getComparableTotalMin(week);
  const previousTotalMin = getComparableTotalMin(previousWeek);
  if (totalMin === null || previousTotalMin === null) return null;
  return { type: 'weeklyChange', differenceMin: totalMin - previousTotalMin };
}

function observeFeeds({ feedDays, averages }: PeriodSummary): Observation | null {
  if (averages.feedCount === null || feedDays.length < MIN_SAMPLE_COUNT) return null;
  return { type: 'feeds', meanCount: averages.feedCount };
}

/** The observations that the data of `week` supports, in display order. */
export function computeObservations(
  week: PeriodSummary,
  previousWeek: PeriodSummary,
): Observation[] {
  return [
    observeNapLength(week),
    observeUsualTime(week, 'bedtime'),
    observeUsualTime(week, 'morningWake'),
    observeNightWakings(week),
    observeWeeklyChange(week, previousWeek),
    observeFeeds(week),
  ].filter((observation) => observation !== null);
}
