import { sum } from "@sidejudge/judge";

export function maxBy<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
}

export function mean(values: readonly number[]): number {
  return sum(values) / (values.length || 1);
}

/** The middle item of each of `count` equal parts. */
export function spread<Item>(items: readonly Item[], count: number): Item[] {
  const length = Math.min(count, items.length);
  return Array.from(
    { length },
    (_, part) => items[Math.floor(((part + 0.5) / length) * items.length)]!,
  );
}

export function covariance(a: number[], b: number[]): number {
  return mean(a.map((value, index) => value * b[index]!)) - mean(a) * mean(b);
}
