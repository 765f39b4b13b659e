import type { BadgeCondition, Feedback, RepResult } from "@sidejudge/core";

import type { LiftRules } from "../lifts/rules";
import { median } from "../numbers";
import type { Finding } from "./findings";
import { CALL_NAMES, repsCalled, repsText } from "./wording";

const MAX_ITEMS = 5;
const MIN_PAUSE_S = 0.5;

function cameraAdvice(reps: RepResult[], rules: LiftRules): Feedback[] {
  const unclear = CALL_NAMES.flatMap((name) => {
    const repIndices = repsCalled(reps, name, "unclear");
    return repIndices.length > 0 ? `${name} at ${repsText(repIndices)}` : [];
  });
  if (unclear.length === 0) return [];
  const text = `Too close or too hidden to call: ${unclear.join("; ")}. ${rules.cameraAdvice}`;
  return [{ severity: "warn", text }];
}

function praise(reps: RepResult[], findings: Finding[], rules: LiftRules): Feedback[] {
  const passed = CALL_NAMES.filter((name) => reps.every((rep) => rep[name] === "pass"));
  const did = passed.map((name) => rules.praise[name]).join(" and ");
  const pauseS = median(reps.flatMap(({ timing }) => timing.pauseS ?? []));
  const texts = [
    passed.length > 0 && `You ${did}${reps.length > 1 ? " on every rep" : ""}.`,
    findings.length === 0 && "No fault of form shows from this camera angle.",
    pauseS >= MIN_PAUSE_S && `You paused for about ${pauseS.toFixed(1)} s at the bottom.`,
  ];
  return texts.flatMap((text) => (text ? { severity: "info", text } : []));
}

/** Worst first: what makes it no lift, what else costs the badge, style, and what went well. */
export function writeFeedback(
  reps: RepResult[],
  findings: Finding[],
  conditions: BadgeCondition[],
  rules: LiftRules,
): Feedback[] {
  const said = findings.map(({ feedback }) => feedback);
  const unmet = conditions.filter(({ id, met }) => !met && (id === "bar" || id === "visible"));
  return [
    ...said.filter(({ severity }) => severity === "fault"),
    ...unmet.map(({ detail }): Feedback => ({ severity: "warn", text: detail })),
    ...cameraAdvice(reps, rules),
    ...said.filter(({ severity }) => severity !== "fault"),
    ...praise(reps, findings, rules),
  ].slice(0, MAX_ITEMS);
}
