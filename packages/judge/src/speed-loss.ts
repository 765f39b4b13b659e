import type { RepResult } from "@sidejudge/core";

/**
 * How much slower the last rep rose than the fastest, from 0 to 1.
 * Null where fewer than two reps have a speed.
 */
export function speedLoss(reps: readonly Pick<RepResult, "timing">[]): number | null {
  const speeds = reps.flatMap((rep) => rep.timing.ascentSpeed ?? []);
  const last = speeds.at(-1);
  const fastest = Math.max(...speeds);
  return last === undefined || speeds.length < 2 || fastest <= 0 ? null : 1 - last / fastest;
}
