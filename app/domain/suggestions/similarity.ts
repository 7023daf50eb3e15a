import { getMinuteOfDay, type Instant, MINUTES_PER_DAY } from '../time';
import { getRecencyWeight } from './samples';

const HALF_LIFE_DAYS = 14;

/** The standard deviation of the Gaussian weight on the time of day. */
export const TIME_OF_DAY_SIGMA_MIN = 45;

/** Added to every weight, so that an unusual time of day draws on the whole day. */
const BACKGROUND_WEIGHT = 0.01;

/** The difference between two wall-clock times, the shorter way round the clock. */
export function getTimeOfDayDistanceMin(first: Instant, second: Instant): number {
  const differenceMin = Math.abs(getMinuteOfDay(first) - getMinuteOfDay(second));
  return Math.min(differenceMin, MINUTES_PER_DAY - differenceMin);
}

/** Weighs an event at `pastTime` by how recent it is and how near to `time` in the day. */
export function getSimilarityWeight(pastTime: Instant, time: Instant): number {
  const deviation = getTimeOfDayDistanceMin(pastTime, time) / TIME_OF_DAY_SIGMA_MIN;
  const timeOfDayWeight = Math.exp(-(deviation ** 2) / 2) + BACKGROUND_WEIGHT;
  return timeOfDayWeight * getRecencyWeight(pastTime, time, HALF_LIFE_DAYS);
}
