import { availableParallelism } from "node:os";
import { resolve } from "node:path";

import { choice } from "@sidejudge/core";
import { z } from "zod";

import { OperatorError } from "./operator-error";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
const S3_KEYS = ["S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"] as const;

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}.` });
}

const settingsSchema = z
  .object({
    HOST: z.string().default("127.0.0.1"),
    PORT: wholeNumber(0, 65535).default(3000),
    PUBLIC_URL: address(/^https?$/, "https://lifts.example.com")
      .pipe(z.string().regex(/^[^/]+\/\/[^/?#]+\/?$/, "must be an address without a path."))
      .transform((url) => new URL(url).origin)
      .optional(),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    DATA_DIR: z
      .string()
      .transform((dir) => resolve(dir))
      .prefault("data"),
    DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host/sidejudge").optional(),
    DATABASE_POOL_SIZE: wholeNumber(6, 500).default(16),
    SIGNING_SECRET: z.string().min(32, "must be at least 32 characters long.").optional(),
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
    MAIL_FROM: z.string().includes("@", "must be an email address.").optional(),
    S3_URL: address(/^https?$/, "https://storage.example.com/bucket").optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().default(""),
    S3_SECRET_ACCESS_KEY: z.string().default(""),
    ANALYSIS_THREADS: wholeNumber(1, 64).default(
      Math.min(Math.ceil(availableParallelism() / 2), 4),
    ),
    LOG_LEVEL: choice("", LOG_LEVELS).default("info"),
  })
  .superRefine((settings, check) => {
    function need(name: keyof typeof settings, reason: string): void {
      if (!settings[name]) check.addIssue({ code: "custom", path: [name], message: reason });
    }
    if (settings.DATABASE_URL) {
      need("SIGNING_SECRET", "is needed with DATABASE_URL. Make one with: openssl rand -hex 32");
    }
    for (const name of S3_KEYS) {
      if (settings.S3_URL) need(name, "is needed with S3_URL.");
      if (settings[name]) need("S3_URL", `is needed with ${name}.`);
    }
  });

/** The settings, under the names of their environment variables. */
export type Config = z.infer<typeof settingsSchema>;

/** Checks the settings, and names every one that is wrong. A blank one counts as not set. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join()} ${message.trim()}`);
  throw new OperatorError(lines.join("\n"));
}
