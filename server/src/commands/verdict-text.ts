import {
  type Call,
  type Discipline,
  DISCIPLINE_NAMES,
  type Evidence,
  type RepResult,
  type Verdict,
} from "@sidejudge/core";

function describeCall(call: Call, { tMs }: Evidence): string {
  return `${call} at ${(tMs / 1000).toFixed(1)} s`;
}

function describeRep({ repIndex, depth, lockout, evidence }: RepResult): string {
  const depthCall = describeCall(depth, evidence.depth);
  return `${repIndex + 1}. depth ${depthCall}, lockout ${describeCall(lockout, evidence.lockout)}`;
}

function section(title: string, lines: string[]): string[] {
  return lines.length > 0 ? ["", title, ...lines.map((line) => `  ${line}`)] : [];
}

/** A verdict as text for a terminal. */
export function describeVerdict(verdict: Verdict, discipline: Discipline): string {
  const { score, verified, reps, deductions, feedback, conditions } = verdict;
  return [
    `${DISCIPLINE_NAMES[discipline]}: ${score}/100, ${verified ? "verified" : "not verified"}`,
    ...section("Reps", reps.map(describeRep)),
    ...section(
      "Deductions",
      deductions.map(({ points, title }) => `-${points} ${title}`),
    ),
    ...section(
      "Feedback",
      feedback.map(({ severity, text }) => `${severity.padEnd(5)} ${text}`),
    ),
    ...section(
      "Badge",
      conditions.map(({ met, id, detail }) => `${met ? "yes" : "no "} ${id.padEnd(8)} ${detail}`),
    ),
  ].join("\n");
}
