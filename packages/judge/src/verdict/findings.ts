import { BADGE_MIN_SCORE, type Deduction, type Feedback, type RepResult } from "@sidejudge/core";

import { amountText, CALL_NAMES, repsText } from "./wording";
import { frontality } from "../body/measures";
import type { Fault, View } from "../faults/fault";
import { NO_LIFT_FAULTS } from "../faults/no-lift";
import { STYLE_FAULTS } from "../faults/style";
import type { CallName, FaultId, LiftRules } from "../lifts/rules";
import { medianOf } from "../numbers";
import type { Rep } from "../reps/rep";

/** One kind of fault, in all the reps that have it. */
export type Finding = { deduction: Deduction; feedback: Feedback };

type Occurrence = { repIndex: number; amount: number };
type Description = Pick<Fault, "title" | "did" | "cue" | "noLift" | "unit" | "limit">;

export const FULL_SCORE = 100;
const NO_LIFT_POINTS = FULL_SCORE - BADGE_MIN_SCORE + 5;
/** For a fault just past its limit. No view shows more than three, so only gross ones cost the badge. */
const STYLE_POINTS = 5;
const MAX_STYLE_POINTS = 15;

/** Between these the view is diagonal, and mixes forward movement up with sideways. */
const FRONTALITY = { side: 0.55, front: 0.98 };

const FAULTS: Record<FaultId, Fault> = { ...NO_LIFT_FAULTS, ...STYLE_FAULTS };

function viewOf({ rising }: Rep): View {
  const turned = medianOf(rising, frontality);
  if (turned > FRONTALITY.front) return "front";
  return turned < FRONTALITY.side ? "side" : "diagonal";
}

function toFindings(fault: string, about: Description, occurrences: Occurrence[]): Finding[] {
  if (occurrences.length === 0) return [];
  const { title, did, cue, noLift, unit, limit } = about;
  const repIndices = occurrences.map(({ repIndex }) => repIndex);
  const worst = Math.max(...occurrences.map(({ amount }) => amount));
  const points = noLift
    ? NO_LIFT_POINTS
    : Math.min(MAX_STYLE_POINTS, Math.round((STYLE_POINTS * worst) / limit));
  const amount = `${occurrences.length > 1 ? "up to" : "about"} ${amountText(worst, unit)}`;
  return [
    {
      deduction: { fault, title, cue, points, repIndices },
      feedback: {
        severity: noLift ? "fault" : "warn",
        text: `At ${repsText(repIndices)} ${did} by ${amount}. ${cue}`,
      },
    },
  ];
}

function failedCalls(name: CallName, results: RepResult[], rules: LiftRules): Finding[] {
  const failed = results
    .filter((result) => result[name] === "fail")
    .map(({ repIndex, evidence }) => ({ repIndex, amount: -(evidence[name].margin ?? 0) }));
  return toFindings(name, { ...rules[name], noLift: true, limit: 0 }, failed);
}

function measuredFaults(id: FaultId, reps: Rep[], rules: LiftRules): Finding[] {
  const fault = FAULTS[id];
  const measured = reps.flatMap((rep, repIndex) =>
    fault.views && !fault.views.includes(viewOf(rep))
      ? []
      : { repIndex, amount: fault.measure(rep, rules) },
  );
  return toFindings(
    id,
    fault,
    measured.filter(({ amount }) => amount > fault.limit),
  );
}

/** Worst first. The points add up to less than the full score, so that 0 always means no rep. */
export function findFaults(reps: Rep[], results: RepResult[], rules: LiftRules): Finding[] {
  const findings = [
    ...CALL_NAMES.flatMap((name) => failedCalls(name, results, rules)),
    ...rules.faults.flatMap((id) => measuredFaults(id, reps, rules)),
  ].sort((a, b) => b.deduction.points - a.deduction.points);
  let left = FULL_SCORE - 1;
  for (const [index, { deduction }] of findings.entries()) {
    // A lift is turned down only once, so a further reason costs no more than gross style.
    deduction.points = Math.min(deduction.points, index === 0 ? left : MAX_STYLE_POINTS, left);
    left -= deduction.points;
  }
  return findings;
}
