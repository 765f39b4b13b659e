import { fromKilograms, LIMITS, type Range, typedNumber, type Unit } from "@sidejudge/core";

export const ERASE_KEY = "erase";
export const POINT_KEY = ".";

/** How one number of the set-up is entered. */
export type NumberRules = {
  /** What the keypad may turn the text into. */
  shape: RegExp;
  steps: number[];
  range: Range;
};

/** The smallest pair of plates in most gyms, and a usual jump between sets. */
const WEIGHT_STEPS: Record<Unit, number[]> = { kg: [-10, -2.5, 2.5, 10], lb: [-20, -5, 5, 20] };

export const REPS_RULES: NumberRules = { shape: /^\d{0,2}$/, steps: [-1, 1], range: LIMITS.reps };

export function weightRules(unit: Unit): NumberRules {
  return {
    shape: /^\d{0,4}([.,]\d{0,2})?$/,
    steps: WEIGHT_STEPS[unit],
    range: {
      min: Math.ceil(fromKilograms(LIMITS.weightKg.min, unit)),
      max: Math.floor(fromKilograms(LIMITS.weightKg.max, unit)),
    },
  };
}

export function withKey(text: string, key: string, { shape }: NumberRules): string {
  const typed = text.trim();
  if (key === ERASE_KEY) return typed.slice(0, -1);
  return shape.test(typed + key) ? typed + key : text;
}

export function withStep(text: string, step: number, { range }: NumberRules): string {
  const stepped = (typedNumber("Number").safeParse(text).data ?? 0) + step;
  return String(Number(Math.min(Math.max(stepped, range.min), range.max).toFixed(2)));
}
