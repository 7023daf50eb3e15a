import { getMean, getSum } from '../statistics';
import type { DayRange } from './dayRange';
import type { DayStatus } from './dayStatus';
import type { DaySummary, NightSummary } from './daySummary';

/** Figures per day. Each is null when no day of the period counts towards it. */
interface DailyAverages {
  totalMin: number | null;
  napMin: number | null;
  napCount: number | null;
  nightMin: number | null;
  longestStretchMin: number | null;
  wakingCount: number | null;
  feedCount: number | null;
}

/** The days that count towards each kind of average. */
interface AveragedDays {
  totalDays: DaySummary[];
  napDays: DaySummary[];
  nights: NightSummary[];
  feedDays: DaySummary[];
}

export interface PeriodSummary extends DayRange, AveragedDays {
  days: readonly DaySummary[];
  /** Everything logged, whatever each day's status. */
  totals: { sleepMin: number; napMin: number; nightMin: number; napCount: number };
  averages: DailyAverages;
  /** The night with the longest stretch; the latest of them after a tie. */
  longestStretchNight: NightSummary | null;
}

export function filterByStatus(
  days: readonly DaySummary[],
  ...statuses: DayStatus[]
): DaySummary[] {
  return days.filter(({ status }) => statuses.includes(status));
}

function getNights(days: readonly DaySummary[]): NightSummary[] {
  return days.map(({ night }) => night).filter((night) => night !== null);
}

function selectAveragedDays(days: readonly DaySummary[]): AveragedDays {
  const finishedDays = filterByStatus(days, 'complete', 'napsOnly', 'partlyLogged');
  return {
    totalDays: filterByStatus(days, 'complete'),
    napDays: filterByStatus(days, 'complete', 'napsOnly'),
    nights: getNights(finishedDays),
    feedDays: finishedDays.filter(({ feeds }) => feeds.length > 0),
  };
}

function computeAverages({ totalDays, napDays, nights, feedDays }: AveragedDays): DailyAverages {
  return {
    totalMin: getMean(totalDays.map(({ totalMin }) => totalMin)),
    napMin: getMean(napDays.map(({ napMin }) => napMin)),
    napCount: getMean(napDays.map(({ napCount }) => napCount)),
    nightMin: getMean(nights.map(({ sleepMin }) => sleepMin)),
    longestStretchMin: getMean(nights.map(({ longestStretchMin }) => longestStretchMin)),
    wakingCount: getMean(nights.map(({ wakingCount }) => wakingCount)),
    feedCount: getMean(feedDays.map(({ feeds }) => feeds.length)),
  };
}

/** `days` must be consecutive, oldest first. */
export function summarizePeriod(days: readonly DaySummary[]): PeriodSummary {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) throw new Error('days must not be empty');
  const nights = getNights(days);
  const averagedDays = selectAveragedDays(days);
  return {
    ...averagedDays,
    firstDay: first.dayStart,
    lastDay: last.dayStart,
    days,
    totals: {
      sleepMin: getSum(days.map(({ totalMin }) => totalMin)),
      napMin: getSum(days.map(({ napMin }) => napMin)),
      nightMin: getSum(nights.map(({ sleepMin }) => sleepMin)),
      napCount: getSum(days.map(({ napCount }) => napCount)),
    },
    averages: computeAverages(averagedDays),
    longestStretchNight: nights.reduce<NightSummary | null>(
      (longest, night) =>
        longest && longest.longestStretchMin > night.longestStretchMin ? longest : night,
      null,
    ),
  };
}

/** Periods of `dayCount` days, oldest first. They count back from the last day, so the first may be shorter. */
export function splitIntoPeriods(days: readonly DaySummary[], dayCount: number): PeriodSummary[] {
  const periods: PeriodSummary[] = [];
  for (let end = days.length; end > 0; end -= dayCount) {
    periods.push(summarizePeriod(days.slice(Math.max(0, end - dayCount), end)));
  }
  return periods.reverse();
}

export function countLoggedDays({ days }: PeriodSummary): number {
  return days.length - filterByStatus(days, 'empty').length;
}

/** The mean length of a nap on `napDays`, and how many naps it is taken from. */
export function getNapLength({
  napDays,
}: PeriodSummary): { meanMin: number; napCount: number } | null {
  const napCount = getSum(napDays.map((day) => day.napCount));
  if (napCount === 0) return null;
  return { meanMin: getSum(napDays.map(({ napMin }) => napMin)) / napCount, napCount };
}
