import { getAdjustedAge } from '@/app/domain/age';
import { getBaseline, getMidpointMin, getWidthMin } from '@/app/domain/baseline';
import { getMean } from '@/app/domain/statistics';
import {
  getDistanceOutsideMin,
  isCovered,
  type Outcome,
  replayModel,
} from '@/app/domain/suggestions/accuracy';
import { isWakeWindow } from '@/app/domain/suggestions/adaptiveModel';
import { computeBedtimePattern, getBedtimeRange } from '@/app/domain/suggestions/bedtime';
import { getGapsIn, type WakeGap } from '@/app/domain/suggestions/history';
import type { SleepLog } from '@/app/domain/suggestions/memoizeByLog';
import { getMinuteOfDay } from '@/app/domain/time';
import { NOON_MINUTE } from '@/app/domain/timesOfDay';
import { shiftSession } from '@/app/domain/travel';

import { getForecastCountErrors } from './replayForecast';

/** The interval score's cost of each minute outside the range: 2 / 0.2, for an 80% range. */
const OUTSIDE_PENALTY = 10;

/** Each figure is null when there is nothing to score. */
interface Scores {
  meanAbsoluteErrorMin: number | null;
  coverage: number | null;
  meanWidthMin: number | null;
  intervalScore: number | null;
}

interface BedtimeScores extends Scores {
  /** The evenings on which a bedtime window was followed by a night. The scores cover these. */
  eveningCount: number;
  /** The naps after which the app had to choose between another nap and bedtime. */
  callCount: number;
  callAccuracy: number | null;
}

interface ForecastScores {
  forecastCount: number;
  /** The share of forecasts that listed the right number of later naps. */
  exactCountShare: number | null;
  withinOneShare: number | null;
}

interface BacktestResult {
  napCount: number;
  baseline: Scores;
  standard: Scores;
  adaptive: Scores;
  bedtime: BedtimeScores;
  forecast: ForecastScores;
}

function getRoundedMean(values: readonly number[], decimalCount: number): number | null {
  const mean = getMean(values);
  return mean === null ? null : Number(mean.toFixed(decimalCount));
}

function scoreOutcomes(outcomes: readonly Outcome[]): Scores {
  const errors = outcomes.map(({ range, gapMin }) => Math.abs(gapMin - getMidpointMin(range)));
  const widths = outcomes.map(({ range }) => getWidthMin(range));
  const intervalScores = outcomes.map(
    (outcome) => getWidthMin(outcome.range) + OUTSIDE_PENALTY * getDistanceOutsideMin(outcome),
  );
  return {
    meanAbsoluteErrorMin: getRoundedMean(errors, 1),
    coverage: getRoundedMean(outcomes.map(isCovered).map(Number), 3),
    meanWidthMin: getRoundedMean(widths, 1),
    intervalScore: getRoundedMean(intervalScores, 1),
  };
}

function replayBaseline({ baby }: SleepLog, gaps: readonly WakeGap[]): Outcome[] {
  return gaps.map(({ previous, gapMin }) => ({
    range: getBaseline(getAdjustedAge(baby, previous.end).months),
    gapMin,
  }));
}

function scoreBedtime(log: SleepLog, gaps: readonly WakeGap[]): BedtimeScores {
  const callResults: boolean[] = [];
  const outcomes: Outcome[] = [];
  for (const { previous, next, gapMin } of gaps) {
    const napEnd = shiftSession(previous).end;
    if (previous.kind !== 'nap' || getMinuteOfDay(napEnd) < NOON_MINUTE) continue;
    const pattern = computeBedtimePattern(log, previous.end);
    if (!pattern) continue;

    const range = getBedtimeRange(pattern, napEnd);
    callResults.push(next.kind === (range ? 'night' : 'nap'));
    if (range && next.kind === 'night') outcomes.push({ range, gapMin });
  }
  return {
    eveningCount: outcomes.length,
    ...scoreOutcomes(outcomes),
    callCount: callResults.length,
    callAccuracy: getRoundedMean(callResults.map(Number), 3),
  };
}

function scoreForecast(log: SleepLog): ForecastScores {
  const errors = getForecastCountErrors(log);
  const getShareWithin = (maxError: number): number | null =>
    getRoundedMean(
      errors.map((error) => Number(error <= maxError)),
      3,
    );
  return {
    forecastCount: errors.length,
    exactCountShare: getShareWithin(0),
    withinOneShare: getShareWithin(1),
  };
}

/** Scores the suggestion for every sleep in `log` that follows a gap of 20 to 480 minutes. */
export function runBacktest(log: SleepLog): BacktestResult {
  const gaps = getGapsIn(log.sessions, { start: -Infinity, end: Infinity }).filter(isWakeWindow);
  const napGaps = gaps.filter(({ next }) => next.kind === 'nap');
  return {
    napCount: napGaps.length,
    baseline: scoreOutcomes(replayBaseline(log, napGaps)),
    standard: scoreOutcomes(replayModel(log, napGaps, 'standard')),
    adaptive: scoreOutcomes(replayModel(log, napGaps, 'adaptive')),
    bedtime: scoreBedtime(log, gaps),
    forecast: scoreForecast(log),
  };
}
