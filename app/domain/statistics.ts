export function getSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Null when `values` is empty. */
export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

/** Null when `values` is empty. */
export function getMedian(values: readonly number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return getMean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
