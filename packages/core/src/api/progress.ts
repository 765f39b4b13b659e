import { z } from "zod";

import { DISCIPLINES } from "../vocabulary";
import { type Endpoint, pageOf } from "./endpoint";
import { choice } from "./fields";
import { liftSummarySchema } from "./lifts";
import { deductionSchema } from "./verdict";

export const FREQUENT_FAULT_WEEKS = 6;

export const progressPointSchema = liftSummarySchema
  .pick({ id: true, weightKg: true, reps: true, dots: true, recordedAt: true })
  .extend({ formScore: z.int() });
export type ProgressPoint = z.infer<typeof progressPointSchema>;

export const progressSchema = z.object({
  /** Scored lifts, oldest first. */
  points: z.array(progressPointSchema),
  /** The fault found in the most lifts of the last weeks: in `lifts` of `outOf`. */
  frequentFault: deductionSchema
    .pick({ fault: true, title: true, cue: true })
    .extend({ lifts: z.int(), outOf: z.int() })
    .nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const progressEndpoints = {
  listRecords: {
    method: "get",
    path: "/me/records",
    summary: "List the user's PRs, one for each discipline and rep count",
    access: "athlete",
    response: pageOf(liftSummarySchema),
  },
  getProgress: {
    method: "get",
    path: "/me/progress",
    summary: "Read the user's history in one discipline",
    access: "athlete",
    query: z.object({ discipline: choice("Discipline", DISCIPLINES) }),
    response: progressSchema,
  },
} as const satisfies Record<string, Endpoint>;
