import type { TrendPoint } from "./trend";

/** The share of the chart's width that one date needs. */
const TICK_SHARE = 0.42;

/** The dates to print under the chart, by time: the ends, and between them what fits. */
export function timeTicks(points: readonly TrendPoint[]): Map<number, string> {
  const firstMs = points[0]?.timeMs ?? 0;
  const lastMs = points.at(-1)?.timeMs ?? 0;
  const gapMs = (lastMs - firstMs) * TICK_SHARE;

  const ticks = new Map<number, string>();
  let previousMs = -Infinity;
  for (const { timeMs, tick } of points) {
    if (timeMs === lastMs || (timeMs - previousMs >= gapMs && lastMs - timeMs >= gapMs)) {
      ticks.set(timeMs, tick);
      previousMs = timeMs;
    }
  }
  return ticks;
}

/** Room above and below the values, so that one point, or a level line, still has a scale. */
export function valueRange(points: readonly TrendPoint[], ceiling: number): [number, number] {
  const values = points.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = Math.max((high - low) * 0.1, 5);
  return [Math.max(low - room, 0), Math.min(high + room, ceiling)];
}
