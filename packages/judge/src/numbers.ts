"worklet";

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The value that `share` of the others lie below; 0 where there are none. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = values.slice().sort((a, b) => a - b);
  const position = (sorted.length - 1) * share;
  const below = sorted[Math.floor(position)] ?? 0;
  const beyond = sorted[Math.ceil(position)] ?? 0;
  return below + (beyond - below) * (position % 1);
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** Whether at least half of the items pass the test. */
export function mostly<T>(items: readonly T[], test: (item: T) => boolean): boolean {
  return items.filter(test).length * 2 >= items.length;
}

export function medianOf<T>(items: readonly T[], measure: (item: T) => number): number {
  return median(items.map((item) => measure(item)));
}
