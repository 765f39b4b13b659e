/** Epley's estimate of the most that could be lifted once. A single is its own answer. */
export function estimatedMaxKg({ weightKg, reps }: { weightKg: number; reps: number }): number {
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}
