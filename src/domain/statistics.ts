export function calculateSum(values: readonly number[], start = 0, end = values.length): number {
  let sum = 0;
  for (let index = start; index < end; index++) sum += values[index];
  return sum;
}

/** Returns null for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Returns null for an empty list. */
export function calculateMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the nearest-rank quantile, or 0 for no values; `fraction` is in (0, 1]. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  return new Float64Array(values).sort()[Math.ceil(fraction * values.length) - 1] ?? 0;
}
