import type { Observation } from '@/app/domain/summaries/observations';
import { formatCount, formatDuration } from '@/app/text/formatQuantity';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';

/** A smaller difference between two weeks is ordinary variation. */
const MIN_REPORTED_CHANGE_MIN = 15;

function describeNightWakings({
  meanCount,
  nightCount,
  wakingNightCount,
}: Extract<Observation, { type: 'nightWakings' }>): string {
  if (wakingNightCount === 0) return 'No night wakings were logged';
  if (meanCount < 1) return `Wakings were logged on ${wakingNightCount} of ${nightCount} nights`;
  return `Nights had about ${formatCount(Math.round(meanCount), 'waking')}`;
}

function describeWeeklyChange(differenceMin: number): string {
  const changeMin = Math.abs(differenceMin);
  if (changeMin < MIN_REPORTED_CHANGE_MIN)
    return 'Daily sleep was about the same as the week before';
  const direction = differenceMin > 0 ? 'more' : 'less';
  return `Daily sleep was ${formatDuration(changeMin)} ${direction} than the week before`;
}

export function describeObservation(observation: Observation, clockFormat: ClockFormat): string {
  switch (observation.type) {
    case 'napLength':
      return `Naps averaged ${formatDuration(observation.meanMin)} this week`;
    case 'bedtime':
      return `Nights began around ${formatTime(observation.time, clockFormat)}`;
    case 'morningWake':
      return `Nights ended around ${formatTime(observation.time, clockFormat)}`;
    case 'nightWakings':
      return describeNightWakings(observation);
    case 'weeklyChange':
      return describeWeeklyChange(observation.differenceMin);
    case 'feeds':
      return `Days had about ${formatCount(Math.round(observation.meanCount), 'logged feed')}`;
  }
}
