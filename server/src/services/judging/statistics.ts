export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The value that `share` of the values stay under; 0 where there are none. */
export function quantile(values: readonly number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.round(share * (values.length - 1))] ?? 0;
}

export function maxBy<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
): Item | undefined {
  const measures = items.map(measure);
  return items[measures.indexOf(Math.max(...measures))];
}
