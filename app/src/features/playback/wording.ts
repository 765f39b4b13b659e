import type { Call, Evidence } from "@sidejudge/core";

import type { CallName } from "./types";

export const CALL_TITLES: Record<CallName, string> = { depth: "Depth", lockout: "Lockout" };

export const CALL_WORDS: Record<Call, string> = {
  pass: "passed",
  fail: "failed",
  unclear: "unclear",
};

function amount(size: number, unit: Evidence["unit"], heightCm: number | null): string {
  if (unit === "deg") return size < 1 ? "<1°" : `${Math.round(size)}°`;
  if (heightCm === null) return `${(size * 100).toFixed(1)}%`;
  const centimetres = size * heightCm;
  return centimetres < 1 ? "<1 cm" : `~${Math.round(centimetres)} cm`;
}

/** By how much a call was made. A distance is in centimetres only where the height is known. */
export function describeMargin(
  outcome: Call,
  { margin, unit }: Evidence,
  heightCm: number | null,
): string {
  // A call that is unclear though the rule seems met rests on a reading that the judge distrusts.
  if (margin === null || (outcome === "unclear" && margin >= 0)) return "Not measured";
  return `${amount(Math.abs(margin), unit, heightCm)} ${margin < 0 ? "short" : "clear"}`;
}
