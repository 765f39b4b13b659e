import type { Call, Evidence } from "@sidejudge/core";

import { inPicture, seenOnOneSide } from "../body/measures";
import type { CallRule } from "../lifts/rules";
import { mostly } from "../numbers";
import type { Turn } from "./rep";

export type Ruling = { call: Call; evidence: Evidence };

/** The best frame of a turn may be the model's noise, so a call rests on one this far down the order. */
const BEST_SHARE = 0.25;

export function makeCall(turn: Turn, rule: CallRule): Ruling {
  const usable = turn.samples.filter(
    (sample) => sample.plausible && inPicture(sample, rule.joints),
  );
  const ranked = usable
    .map((sample) => ({ tMs: sample.tMs, margin: rule.margin(sample), unit: rule.unit }))
    .sort((a, b) => b.margin - a.margin);
  const evidence = ranked[Math.floor(ranked.length * BEST_SHARE)];
  if (!evidence)
    return { call: "unclear", evidence: { tMs: turn.extreme.tMs, margin: null, unit: rule.unit } };
  if (evidence.margin >= 0) {
    return {
      call: rule.isDoubtful && mostly(usable, rule.isDoubtful) ? "unclear" : "pass",
      evidence,
    };
  }
  const seen = usable.filter((sample) => seenOnOneSide(sample, rule.joints));
  const wellSeen = turn.whole && seen.length * 2 > turn.samples.length;
  return { call: wellSeen && evidence.margin < -rule.doubt ? "fail" : "unclear", evidence };
}
