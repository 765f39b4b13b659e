import { blankable, LIMITS, typedNumber, type Unit } from "@sidejudge/core";
import { z } from "zod";

/** Those who weigh in pounds measure in inches. */
export const LENGTHS: Record<Unit, { name: string; centimetres: number }> = {
  kg: { name: "cm", centimetres: 1 },
  lb: { name: "in", centimetres: 2.54 },
};

export function shownHeight(heightCm: number, unit: Unit): number {
  return Math.round((heightCm / LENGTHS[unit].centimetres) * 10) / 10;
}

/** A height as typed, read as centimetres. Left blank, it is null. */
export function typedHeight(unit: Unit): z.ZodType<number | null, string | null> {
  const { name, centimetres } = LENGTHS[unit];
  const { min, max } = LIMITS.heightCm;
  const error = `Height must be between ${Math.ceil(min / centimetres)} and ${Math.floor(max / centimetres)} ${name}.`;
  return blankable(
    typedNumber("Height")
      .transform((length) => length * centimetres)
      .pipe(z.number().min(min, error).max(max, error)),
  );
}
