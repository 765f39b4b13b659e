/** A value at a time. */
export type Key = readonly [tS: number, value: number];

/** Eases from key to key, and holds the first and last values. No keys give 0. */
export function valueAt(keys: readonly Key[], tS: number): number {
  const from = keys.findLast(([keyS]) => keyS <= tS);
  const to = keys.find(([keyS]) => keyS > tS);
  if (!from || !to) return (from ?? to)?.[1] ?? 0;
  const share = (tS - from[0]) / (to[0] - from[0]);
  return from[1] + (to[1] - from[1]) * share ** 2 * (3 - 2 * share);
}
