import { z } from "zod";

import { LIFT_STATUSES } from "../lift-status";
import { DISCIPLINES, REACTION_KINDS, SEXES, VISIBILITIES } from "../vocabulary";
import { WEIGHT_CLASSES } from "../weight-class";
import { athleteSummarySchema } from "./athlete-summary";
import { type Endpoint, idParams } from "./endpoint";
import {
  blankable,
  bodyweightKgField,
  captionField,
  choice,
  countryField,
  idField,
  instantField,
  repsField,
  townField,
  weightKgField,
} from "./fields";
import { poseTrackSchema } from "./pose";
import { verdictSchema } from "./verdict";

/** A lift as lists show it. */
export const liftSummarySchema = z.object({
  id: idField,
  userId: idField,
  athlete: athleteSummarySchema,
  discipline: z.enum(DISCIPLINES),
  weightKg: z.number(),
  reps: z.int(),
  bodyweightKg: z.number(),
  sex: z.enum(SEXES),
  dots: z.number(),
  weightClass: z.enum(WEIGHT_CLASSES),
  videoKey: z.string().nullable(),
  thumbKey: z.string().nullable(),
  /** Paths on the server, signed for this viewer and short-lived. Cache by key, not by these. */
  videoUrl: z.string().nullable(),
  thumbUrl: z.string().nullable(),
  durationS: z.number().nullable(),
  caption: z.string().nullable(),
  visibility: z.enum(VISIBILITIES),
  status: z.enum(LIFT_STATUSES),
  formScore: z.int().nullable(),
  /** The judge's finding. The badge stands only while `verifiedRevoked` is false. */
  verified: z.boolean(),
  verifiedRevoked: z.boolean(),
  /** False for all but the owner, since it would betray a heavier private lift. */
  isPR: z.boolean(),
  country: z.string(),
  town: z.string().nullable(),
  gymId: idField.nullable(),
  gymName: z.string().nullable(),
  hidden: z.boolean(),
  reactionCounts: z.record(z.enum(REACTION_KINDS), z.int()),
  ownReactions: z.array(z.enum(REACTION_KINDS)),
  commentCount: z.int(),
  /** With the UTC offset of the place where it was recorded. */
  recordedAt: instantField,
  postedAt: instantField.nullable(),
  createdAt: instantField,
});
export type LiftSummary = z.infer<typeof liftSummarySchema>;

export const liftFailureSchema = z.object({
  message: z.string(),
  /** False where the file itself is at fault, so that trying again cannot help. */
  retryable: z.boolean(),
});
export type LiftFailure = z.infer<typeof liftFailureSchema>;

export const liftSchema = liftSummarySchema.extend({
  verdict: verdictSchema.nullable(),
  failure: liftFailureSchema.nullable(),
});
export type Lift = z.infer<typeof liftSchema>;

export function wearsBadge(lift: Pick<LiftSummary, "verified" | "verifiedRevoked">): boolean {
  return lift.verified && !lift.verifiedRevoked;
}

export const newLiftSchema = z.object({
  id: idField,
  discipline: choice("Discipline", DISCIPLINES),
  weightKg: weightKgField,
  reps: repsField,
  bodyweightKg: bodyweightKgField,
  sex: choice("Sex category", SEXES),
  country: countryField,
  town: blankable(townField).optional(),
  gymId: idField.nullish(),
  recordedAt: instantField,
});
export type NewLift = z.infer<typeof newLiftSchema>;

export const liftChangesSchema = z
  .object({
    caption: blankable(captionField),
    visibility: choice("Visibility", VISIBILITIES),
    weightKg: weightKgField,
    reps: repsField,
  })
  .partial();
export type LiftChanges = z.infer<typeof liftChangesSchema>;

export const liftEndpoints = {
  createLift: {
    method: "post",
    path: "/lifts",
    summary: "Log a lift under the device's id for it; a repeat changes nothing",
    access: "athlete",
    body: newLiftSchema,
    response: liftSchema,
  },
  getLift: {
    method: "get",
    path: "/lifts/:id",
    summary: "Read a lift with its verdict",
    access: "athlete",
    params: idParams,
    response: liftSchema,
  },
  updateLift: {
    method: "patch",
    path: "/lifts/:id",
    summary: "Post, caption or correct one's own lift",
    access: "athlete",
    params: idParams,
    body: liftChangesSchema,
    response: liftSchema,
  },
  deleteLift: {
    method: "delete",
    path: "/lifts/:id",
    summary: "Delete one's own lift",
    access: "athlete",
    params: idParams,
  },
  retryAnalysis: {
    method: "post",
    path: "/lifts/:id/retry",
    summary: "Run a failed analysis again",
    access: "athlete",
    params: idParams,
    response: liftSchema,
  },
  getLiftTrack: {
    method: "get",
    path: "/lifts/:id/track",
    summary: "Read the landmarks that the server judged",
    access: "athlete",
    params: idParams,
    response: poseTrackSchema,
  },
} as const satisfies Record<string, Endpoint>;
