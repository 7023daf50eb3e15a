import { getSum } from '../statistics';

// Every function here requires a positive total weight.

export interface WeightedValue {
  value: number;
  weight: number;
}

function getTotalWeight(values: readonly WeightedValue[]): number {
  return getSum(values.map(({ weight }) => weight));
}

export function getWeightedMean(values: readonly WeightedValue[]): number {
  return getSum(values.map(({ value, weight }) => value * weight)) / getTotalWeight(values);
}

/** The population standard deviation around the weighted mean. */
export function getWeightedStandardDeviation(values: readonly WeightedValue[]): number {
  const mean = getWeightedMean(values);
  return Math.sqrt(
    getWeightedMean(values.map(({ value, weight }) => ({ value: (value - mean) ** 2, weight }))),
  );
}

/** The smallest value with at least `fraction` of the total weight at or below it. */
export function getWeightedQuantile(values: readonly WeightedValue[], fraction: number): number {
  const targetWeight = fraction * getTotalWeight(values);
  let cumulativeWeight = 0;
  for (const { value, weight } of [...values].sort((first, second) => first.value - second.value)) {
    cumulativeWeight += weight;
    if (cumulativeWeight >= targetWeight) return value;
  }
  throw new RangeError(`no quantile at fraction ${fraction} among ${values.length} values`);
}
