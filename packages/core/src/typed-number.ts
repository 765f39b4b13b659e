import { z } from "zod";

import { LIMITS, type Range } from "./limits";
import { fromKilograms, toKilograms, type Unit } from "./units";

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9][.,]\d{3}$/;

/** Arabic and Persian keypads type their own digits, whose value is their last hex digit. */
function westernDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace("\u066b", ".");
}

/** A number as people type it: with a decimal point or comma, and stray spaces around it. */
export function typedNumber(label: string): z.ZodType<number, string> {
  return z
    .string()
    .overwrite(westernDigits)
    .trim()
    .min(1, { error: `Enter the ${label.toLowerCase()}.`, abort: true })
    .regex(DECIMAL, { error: `${label} must be a number, such as 102.5.`, abort: true })
    .refine((text) => !THOUSANDS_OR_DECIMAL.test(text), {
      error:
        "That could mean thousands or decimals. Leave out the separator, or use at most two decimals.",
    })
    .transform((text) => Number(text.replace(",", ".")));
}

function typedMass(label: string, rangeKg: Range, unit: Unit): z.ZodType<number, string> {
  const least = Math.ceil(fromKilograms(rangeKg.min, unit) * 10) / 10;
  const most = Math.floor(fromKilograms(rangeKg.max, unit) * 10) / 10;
  const error = `${label} must be between ${least} and ${most} ${unit}.`;
  return typedNumber(label)
    .transform((amount) => toKilograms(amount, unit))
    .pipe(z.number({ error }).min(rangeKg.min, error).max(rangeKg.max, error));
}

/** A weight on the bar typed in `unit`, read as exact kilograms. */
export function typedLoad(unit: Unit): z.ZodType<number, string> {
  return typedMass("Weight", LIMITS.weightKg, unit);
}

/** A bodyweight typed in `unit`, read as exact kilograms. */
export function typedBodyweight(unit: Unit): z.ZodType<number, string> {
  return typedMass("Bodyweight", LIMITS.bodyweightKg, unit);
}
