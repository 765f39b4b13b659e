import type { Deduction, Progress } from "@sidejudge/core";

type Tally = Deduction & { lifts: number };

/** The fault found in the most lifts. Between two found equally often, the costlier one. */
export function mostFrequentFault(deductionsByLift: Deduction[][]): Progress["frequentFault"] {
  const tallies = new Map<string, Tally>();
  for (const deduction of deductionsByLift.flat()) {
    const { lifts = 0, points = 0 } = tallies.get(deduction.fault) ?? {};
    tallies.set(deduction.fault, {
      ...deduction,
      lifts: lifts + 1,
      points: points + deduction.points,
    });
  }
  const [worst] = [...tallies.values()].sort((a, b) => b.lifts - a.lifts || b.points - a.points);
  if (!worst) return null;
  const { fault, title, cue, lifts } = worst;
  return { fault, title, cue, lifts, outOf: deductionsByLift.length };
}
