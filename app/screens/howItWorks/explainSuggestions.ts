import { isAgeAdjusted } from '@/app/domain/age';
import { type DurationRange, getWidthMin } from '@/app/domain/baseline';
import type { Baby, BabyLog } from '@/app/domain/records';
import { isWakeWindow } from '@/app/domain/suggestions/adaptiveModel';
import { computeBedtimePattern } from '@/app/domain/suggestions/bedtime';
import { HISTORY_DAYS } from '@/app/domain/suggestions/history';
import {
  computeRecommendation,
  getReferenceTime,
  type Recommendation,
} from '@/app/domain/suggestions/recommendation';
import { getNapSamples } from '@/app/domain/suggestions/samples';
import { getClampBounds } from '@/app/domain/suggestions/standardModel';
import { roundRange } from '@/app/domain/suggestions/window';
import { type Instant, setMinuteOfDay } from '@/app/domain/time';
import { formatMinuteRange } from '@/app/text/formatDurationRange';
import { formatCount } from '@/app/text/formatQuantity';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';

export interface Explanation {
  range: DurationRange;
  baseline: DurationRange;
  /** The gaps that `range` comes from, oldest first. */
  gapsMin: number[];
  ageText: string;
  learningText: string;
  bedtimeText: string;
  /** Null unless the bounds for the baby's age moved or cut `range`. */
  clampText: string | null;
}

function explainAge(baby: Baby, { baseline, computedAt }: Recommendation): string {
  const age = isAgeAdjusted(baby, computedAt) ? 'adjusted age, counted from the due date,' : 'age';
  return `Babies of ${baby.name}’s ${age} are typically awake for ${formatMinuteRange(baseline)} before a nap.`;
}

function explainLearning({ name }: Baby, { sampleCount, model }: Recommendation): string {
  if (sampleCount === 0) {
    return `Each nap you log moves the range towards ${name}’s own time awake. Recent days count most.`;
  }
  const weighting =
    model === 'adaptive'
      ? 'Recent days count most, and so do wakes at the same time of day.'
      : 'Recent days count most.';
  return `The range draws on ${name}’s time awake before ${formatCount(sampleCount, 'nap')} in the last ${HISTORY_DAYS} days. ${weighting}`;
}

function explainBedtime(log: BabyLog, referenceTime: Instant, clockFormat: ClockFormat): string {
  const pattern = computeBedtimePattern(log, referenceTime);
  if (!pattern)
    return 'From 3 months of age, a bedtime range appears once three evenings are logged.';
  const bedtime = setMinuteOfDay(referenceTime, Math.round(pattern.meanBedtimeMinuteOfDay));
  return `Recent nights began around ${formatTime(bedtime, clockFormat)}. The range stays near that time, and moves with the day’s last nap.`;
}

function explainClamp(
  { name }: Baby,
  { baseline, range, isClamped }: Recommendation,
): string | null {
  if (!isClamped) return null;
  const bounds = roundRange(getClampBounds(baseline));
  const effect =
    getWidthMin(range) === getWidthMin(bounds)
      ? `${name}’s times vary more than that, which is common, so for now those limits set the whole range.`
      : `${name}’s times reach beyond that, which is common, so the range has moved to fit.`;
  return `At this age Napling keeps its range within ${formatMinuteRange(bounds)}. ${effect}`;
}

/** The figures behind the baby's current range, and the sentences that explain them. */
export function explainSuggestions(
  log: BabyLog,
  now: Instant,
  clockFormat: ClockFormat,
): Explanation {
  const referenceTime = getReferenceTime(log, now);
  const recommendation = computeRecommendation(log, referenceTime);
  return {
    range: recommendation.range,
    baseline: recommendation.baseline,
    gapsMin: getNapSamples(log.sessions, referenceTime)
      .filter((sample) => recommendation.model === 'standard' || isWakeWindow(sample))
      .map(({ gapMin }) => gapMin),
    ageText: explainAge(log.baby, recommendation),
    learningText: explainLearning(log.baby, recommendation),
    bedtimeText: explainBedtime(log, referenceTime, clockFormat),
    clampText: explainClamp(log.baby, recommendation),
  };
}
