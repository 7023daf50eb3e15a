import { MIN_ACCURACY_NAP_COUNT, type RecentAccuracy } from '@/app/domain/suggestions/accuracy';
import { HISTORY_DAYS } from '@/app/domain/suggestions/history';
import { formatCount } from '@/app/text/formatQuantity';

/** Coverage is shown as a count out of this many naps. */
export const COVERAGE_SCALE = 10;

export function getMatchCount(coverage: number): number {
  return Math.round(coverage * COVERAGE_SCALE);
}

/** Words `coverage` as the app's accuracy, never the baby's. */
export function describeCoverage(coverage: number): string {
  const matchCount = getMatchCount(coverage);
  if (coverage === 1) return 'Our range matched every recent nap';
  if (matchCount === COVERAGE_SCALE) return 'Our range matched nearly every recent nap';
  if (matchCount === 0) return `Our range matched fewer than 1 in ${COVERAGE_SCALE} recent naps`;
  return `Our range matched about ${matchCount} in ${COVERAGE_SCALE} recent naps`;
}

export function describeAccuracyBasis({ napCount, byModel }: RecentAccuracy, name: string): string {
  if (!byModel) {
    const remainingNaps = formatCount(MIN_ACCURACY_NAP_COUNT - napCount, 'more nap');
    return `After about ${remainingNaps}, you’ll see how often each range matched.`;
  }
  return `From ${formatCount(napCount, 'nap')} in the last ${HISTORY_DAYS} days.\nThis measures Napling, not ${name}.`;
}
