import { z } from "zod";

import { isCountryCode } from "../countries";
import { LIMITS, type Range } from "../limits";
import { codePointLength, matchKey, tidyLine, tidyProse } from "../text";

/** Control characters, halves of surrogate pairs, and overrides of the text's direction. */
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u202a-\u202e]/u;

function neededString(label: string): z.ZodString {
  return z.string({
    error: ({ input }) => `${label} ${(input ?? null) === null ? "is needed" : "must be text"}.`,
  });
}

function text(label: string, { min, max }: Range, tidy: (raw: string) => string): z.ZodString {
  return neededString(label)
    .overwrite(tidy)
    .refine((value) => codePointLength(value) <= max, {
      error: `${label} can be at most ${max} characters.`,
      abort: true,
    })
    .refine((value) => matchKey(value) !== "", { error: `${label} is needed.`, abort: true })
    .refine((value) => codePointLength(value) >= min, `${label} needs at least ${min} characters.`)
    .refine((value) => !UNPRINTABLE.test(value), `${label} has a character that cannot be shown.`)
    .meta({ minLength: min, maxLength: max });
}

function bounded(label: string, { min, max }: Range, suffix = ""): z.ZodNumber {
  const error = `${label} must be between ${min} and ${max}${suffix}.`;
  const quoted = `${label} must be a number, not text.`;
  return z
    .number({ error: ({ input }) => (typeof input === "string" ? quoted : error) })
    .min(min, error)
    .max(max, error);
}

/** A field that may be left empty: blank text and null both read as null. */
export function blankable<T>(field: z.ZodType<T, string>): z.ZodType<T | null, string | null> {
  return z.preprocess(
    (value: string | null) => (typeof value === "string" && !value.trim() ? null : value),
    field.nullable(),
  );
}

/** One of a few lower-case words, in any case and with stray spaces. */
export function choice<T extends string>(
  label: string,
  options: readonly T[],
): z.ZodType<T, string> {
  const error = `${label} must be one of: ${options.join(", ")}.`;
  return z
    .string({ error })
    .trim()
    .toLowerCase()
    .pipe(z.literal(options, { error }))
    .meta({ enum: [...options] });
}

export const idField = z.string().trim().toLowerCase().check(z.uuid("That is not a valid id."));
export const instantField = z.iso.datetime({
  offset: true,
  error: "Give a date and time with its UTC offset, such as 2027-01-04T23:30:00-08:00.",
});

export const emailField = neededString("Email")
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .min(1, "Email is needed.")
  .max(254, "That email address is too long.")
  .pipe(z.email("Enter an email address, such as name@example.com."))
  .meta({ format: "email" });

/** A password being checked. Only a new one has to be long enough. */
export const passwordField = neededString("Password")
  .normalize("NFKC")
  .min(1, { error: "Password is needed.", abort: true })
  .max(LIMITS.password.max, `Password can be at most ${LIMITS.password.max} characters.`);
export const newPasswordField = passwordField.min(
  LIMITS.password.min,
  `Password needs at least ${LIMITS.password.min} characters.`,
);

export const countryField = z
  .string({ error: "Choose a country." })
  .trim()
  .toUpperCase()
  .min(1, { error: "Choose a country.", abort: true })
  .refine(isCountryCode, "Country must be a two-letter ISO code, such as DE.")
  .meta({ description: "An ISO 3166 alpha-2 code" });

export const displayNameField = text("Display name", LIMITS.displayName, tidyLine);
export const townField = text("Town", LIMITS.town, tidyLine);
export const gymNameField = text("Gym name", LIMITS.gymName, tidyLine);
export const searchField = text("Search text", LIMITS.search, tidyLine);
export const captionField = text("Caption", LIMITS.caption, tidyProse);
export const commentField = text("A comment", LIMITS.comment, tidyProse);
export const reportReasonField = text("A reason", LIMITS.reportReason, tidyProse);

export const weightKgField = bounded("Weight", LIMITS.weightKg, " kg");
export const bodyweightKgField = bounded("Bodyweight", LIMITS.bodyweightKg, " kg");
export const heightCmField = bounded("Height", LIMITS.heightCm, " cm");
export const repsField = bounded("Reps", LIMITS.reps).int("Reps must be a whole number.");
