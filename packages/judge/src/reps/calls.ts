import type { Call, Evidence } from "@sidejudge/core";

import type { Rep, Turn } from "./rep";
import { inPicture, seenOnOneSide } from "../body/measures";
import type { CallRule, LiftRules } from "../lifts/rules";

type Ruling = { call: Call; evidence: Evidence };

/** The best frames of a turn may be the model's noise: this share is passed over, up to a few. */
const NOISE_SHARE = 0.2;
const MAX_NOISE_FRAMES = 2;

type Reading = Evidence & { margin: number };

function bestFirst(readings: Reading[]): Reading[] {
  return readings.slice().sort((a, b) => b.margin - a.margin);
}

/** The best reading that others bear out: a share of the turn's, or the frame right beside it. */
function bestBorneOut(readings: Reading[]): Reading | undefined {
  const noise = Math.min(Math.floor(readings.length * NOISE_SHARE), MAX_NOISE_FRAMES);
  const seconded = readings.filter(({ margin }, index) =>
    [readings[index - 1], readings[index + 1]].some((beside) => beside && beside.margin >= margin),
  );
  return bestFirst([...bestFirst(readings).slice(noise), ...seconded])[0];
}

export function makeCall({ samples, extreme, whole }: Turn, rule: CallRule): Ruling {
  const { unit, joints, isDoubtful } = rule;
  const bestOf = (some: Turn["samples"]): Reading | undefined =>
    bestBorneOut(some.map((sample) => ({ tMs: sample.tMs, margin: rule.margin(sample), unit })));
  const usable = samples.filter((sample) => sample.plausible && inPicture(sample, joints));
  const evidence = bestOf(usable);
  if (!evidence) return { call: "unclear", evidence: { tMs: extreme.tMs, margin: null, unit } };
  if (evidence.margin >= 0) {
    // A pass rests on the frames beyond doubt, and they must be most of the turn.
    const sure = usable.filter((sample) => !isDoubtful?.(sample));
    const proof = sure.length * 2 > usable.length && bestOf(sure);
    if (proof && proof.margin >= 0) return { call: "pass", evidence: proof };
    return { call: "unclear", evidence };
  }
  // Seeing depth once proves a pass, but a fail needs the whole turn to have been seen.
  const seen = usable.filter((sample) => seenOnOneSide(sample, joints));
  const wellSeen = whole && seen.length * 2 > samples.length;
  return { call: wellSeen && evidence.margin < -rule.doubt ? "fail" : "unclear", evidence };
}

export function marginOf(turn: Turn, rule: CallRule): number {
  return makeCall(turn, rule).evidence.margin ?? -Infinity;
}

/** By the landmarks alone: a doubt that forbids a pass is no reason to lose the rep. */
export function meets(turn: Turn, rule: CallRule): boolean {
  return marginOf(turn, rule) >= 0;
}

export function isFull({ low, high }: Rep, rules: LiftRules): boolean {
  return meets(low, rules.depth) && meets(high, rules.lockout);
}
