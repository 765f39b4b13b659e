import type { Call, Evidence, RepResult } from "@sidejudge/core";

import type { CallName } from "../lifts/rules";

export const CALL_NAMES: readonly CallName[] = ["depth", "lockout"];

export function repsCalled(reps: RepResult[], name: CallName, call: Call): number[] {
  return reps.filter((rep) => rep[name] === call).map(({ repIndex }) => repIndex);
}

/** "rep 2", or "reps 1, 2 and 4". */
export function repsText(repIndices: number[]): string {
  const numbers = repIndices.map((index) => index + 1);
  const last = numbers.pop();
  return numbers.length === 0 ? `rep ${last}` : `reps ${numbers.join(", ")} and ${last}`;
}

export function countText(reps: number): string {
  return reps === 1 ? "1 rep" : `${reps} reps`;
}

/** Centimetres would need the lifter's height, which the judge doesn't know. */
export function amountText(amount: number, unit: Evidence["unit"]): string {
  return unit === "deg" ? `${Math.round(amount)}°` : `${Math.round(100 * amount)}% of your height`;
}
