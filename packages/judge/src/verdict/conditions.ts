import {
  BADGE_MIN_SCORE,
  type BadgeCondition,
  type Discipline,
  DISCIPLINE_NAMES,
  type PoseTrack,
  type RepResult,
  type Verdict,
} from "@sidejudge/core";

import type { CallName, LiftRules } from "../lifts/rules";
import { mostly, sum } from "../numbers";
import { countText, repsCalled, repsText } from "./wording";
import type { Rep } from "../reps/rep";

const MIN_MEAN_VISIBILITY = 0.6;
const NO_REP = "No rep was found.";

export function scoreCondition(score: number): BadgeCondition {
  return {
    id: "score",
    met: score >= BADGE_MIN_SCORE,
    detail: `The score is ${score}; the badge needs ${BADGE_MIN_SCORE}.`,
  };
}

export function callCondition(id: CallName, reps: RepResult[]): BadgeCondition {
  if (reps.length === 0) return { id, met: false, detail: NO_REP };
  const failed = repsCalled(reps, id, "fail");
  if (failed.length > 0) return { id, met: false, detail: `Missed at ${repsText(failed)}.` };
  const unclear = repsCalled(reps, id, "unclear");
  if (unclear.length > 0) return { id, met: false, detail: `Unclear at ${repsText(unclear)}.` };
  return { id, met: true, detail: "Passed on every rep." };
}

export function repsCondition(found: number, claimed = 1): BadgeCondition {
  const met = found >= claimed && found > 0;
  const detail = met
    ? `${countText(found)} found.`
    : `${countText(found)} found, but ${claimed} entered.`;
  return { id: "reps", met, detail: found === 0 ? NO_REP : detail };
}

export function barCondition(reps: Rep[], likelier?: Discipline): BadgeCondition {
  if (likelier)
    return {
      id: "bar",
      met: false,
      detail: `This looks like another lift: ${DISCIPLINE_NAMES[likelier].toLowerCase()}.`,
    };
  if (reps.length === 0) return { id: "bar", met: false, detail: NO_REP };
  // A plate can hide the hands for one rep, and nobody swaps the bar for nothing in mid-set.
  const met = reps.filter(({ holdsBar }) => holdsBar).length * 2 > reps.length;
  const detail = met
    ? "Your hands stayed where a bar keeps them."
    : "Your hands don't seem to hold a barbell, which the badge needs.";
  return { id: "bar", met, detail };
}

/** Over the set itself: walking to the phone and back doesn't count. */
function meanVisibility({ frames }: PoseTrack, results: RepResult[]): number {
  const fromMs = results[0]?.timing.startMs ?? -Infinity;
  const toMs = results.at(-1)?.timing.endMs ?? Infinity;
  const visibilities = frames
    .filter(({ tMs }) => tMs >= fromMs && tMs <= toMs)
    .flatMap(({ landmarks }) => landmarks.map(({ visibility }) => visibility))
    .filter((visibility) => visibility >= 0 && visibility <= 1);
  return sum(visibilities) / Math.max(1, visibilities.length);
}

export function visibleCondition(
  track: PoseTrack,
  reps: Rep[],
  results: RepResult[],
  { showsStance }: LiftRules,
): BadgeCondition {
  // The model rates a body highly even with its legs out of the picture.
  if (
    !mostly(
      reps.flatMap(({ rising }) => rising),
      showsStance,
    )
  ) {
    return {
      id: "visible",
      met: false,
      detail: "The badge needs your legs in view, so move the phone back.",
    };
  }
  const visibility = meanVisibility(track, results);
  const met = visibility >= MIN_MEAN_VISIBILITY;
  const seen = `${Math.floor(100 * visibility)}% of your body was visible`;
  return {
    id: "visible",
    met,
    detail: met ? `${seen}.` : `Only ${seen}; the badge needs ${100 * MIN_MEAN_VISIBILITY}%.`,
  };
}

/** The verdict with more badge conditions. One with the same id is replaced where it stands. */
export function withConditions(verdict: Verdict, more: BadgeCondition[]): Verdict {
  const byId = new Map(
    [...verdict.conditions, ...more].map((condition) => [condition.id, condition]),
  );
  const conditions = Array.from(byId.values());
  return { ...verdict, conditions, verified: conditions.every(({ met }) => met) };
}

/** The verdict as it stands once the lifter has corrected the number of reps. */
export function withClaimedReps(verdict: Verdict, claimedReps: number): Verdict {
  return withConditions(verdict, [repsCondition(verdict.reps.length, claimedReps)]);
}
