import { z } from "zod";

import { CALLS, SEVERITIES } from "../vocabulary";

export const BADGE_MIN_SCORE = 70;

/** What the judge can tell from one pose track. */
export const LIFT_CONDITIONS = ["score", "depth", "lockout", "reps", "bar", "visible"] as const;
/** What only the server can tell: no cut, the device's landmarks match, and the video is new. */
export const VIDEO_CONDITIONS = ["uncut", "recordedInApp", "original"] as const;
export const BADGE_CONDITIONS = [...LIFT_CONDITIONS, ...VIDEO_CONDITIONS] as const;
export type BadgeConditionId = (typeof BADGE_CONDITIONS)[number];

export const badgeConditionSchema = z.object({
  id: z.enum(BADGE_CONDITIONS),
  met: z.boolean(),
  /** One sentence on what was found, fit to show. */
  detail: z.string(),
});
export type BadgeCondition = z.infer<typeof badgeConditionSchema>;

export const evidenceSchema = z.object({
  /** The frame that decided the call. */
  tMs: z.number(),
  /** How far the rule was cleared (positive) or missed; null where it could not be measured. */
  margin: z.number().nullable(),
  /** Degrees, or a fraction of the lifter's standing height. */
  unit: z.enum(["deg", "height"]),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const repTimingSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  descentS: z.number().nullable(),
  pauseS: z.number().nullable(),
  ascentS: z.number().nullable(),
  /** The bar's mean speed on the way up, in standing heights a second. */
  ascentSpeed: z.number().nullable(),
});
export type RepTiming = z.infer<typeof repTimingSchema>;

export const repResultSchema = z.object({
  /** From 0. */
  repIndex: z.int(),
  depth: z.enum(CALLS),
  lockout: z.enum(CALLS),
  depthOk: z.boolean(),
  lockoutOk: z.boolean(),
  minKneeAngle: z.number(),
  minHipAngle: z.number(),
  evidence: z.object({ depth: evidenceSchema, lockout: evidenceSchema }),
  timing: repTimingSchema,
});
export type RepResult = z.infer<typeof repResultSchema>;

export const feedbackSchema = z.object({ severity: z.enum(SEVERITIES), text: z.string() });
export type Feedback = z.infer<typeof feedbackSchema>;

export const deductionSchema = z.object({
  /** The same for this kind of fault in every verdict. */
  fault: z.string(),
  title: z.string(),
  cue: z.string(),
  points: z.int(),
  repIndices: z.array(z.int()),
});
export type Deduction = z.infer<typeof deductionSchema>;

export const verdictSchema = z.object({
  judgeVersion: z.int(),
  /** 100 less the deductions; 0 where no rep was found. */
  score: z.int(),
  /** Whether every one of `conditions` is met. */
  verified: z.boolean(),
  reps: z.array(repResultSchema),
  feedback: z.array(feedbackSchema),
  deductions: z.array(deductionSchema),
  conditions: z.array(badgeConditionSchema),
});
export type Verdict = z.infer<typeof verdictSchema>;
