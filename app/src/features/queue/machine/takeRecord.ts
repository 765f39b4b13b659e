import { DISCIPLINES, SEXES, type UploadPart, verdictSchema } from "@sidejudge/core";
import { z } from "zod";

import { type NewTake, type Take, TAKE_STATUSES } from "../types";

const FORMAT_VERSION = 1;

/** Shapes only: a value that the server would refuse must not make its take unreadable. */
const takeSchema = z.object({
  userId: z.string(),
  lift: z.object({
    id: z.string(),
    discipline: z.enum(DISCIPLINES),
    weightKg: z.number(),
    reps: z.number(),
    bodyweightKg: z.number(),
    sex: z.enum(SEXES),
    country: z.string(),
    town: z.string().nullish(),
    gymId: z.string().nullish(),
    recordedAt: z.string(),
  }),
  frameSize: z.object({ width: z.number(), height: z.number() }).nullable().catch(null),
  provisional: verdictSchema.nullable().catch(null),
  status: z.enum(TAKE_STATUSES),
  localVideoPath: z.string(),
  photosPending: z.boolean(),
  onServer: z.boolean(),
  attempts: z.int(),
  lastError: z.string().nullable(),
  inAnalysis: z.boolean().optional(),
  retryAtMs: z.number().nullable(),
}) satisfies z.ZodType<Take>;

const recordSchema = z.object({ version: z.literal(FORMAT_VERSION), take: takeSchema });

export function encodeTake(take: Take): string {
  return JSON.stringify({ version: FORMAT_VERSION, take });
}

/** Null for a record that this version cannot read, which is then left as it is. */
export function decodeTake(record: string): Take | null {
  try {
    return recordSchema.parse(JSON.parse(record)).take;
  } catch {
    return null;
  }
}

export function draftOf({ lift, localVideoPath }: NewTake, userId: string): Take {
  return {
    userId,
    lift,
    frameSize: null,
    provisional: null,
    status: "draft",
    localVideoPath,
    photosPending: false,
    onServer: false,
    attempts: 0,
    lastError: null,
    retryAtMs: null,
  };
}

export function partPaths(localVideoPath: string): Record<UploadPart, string> {
  return {
    video: localVideoPath,
    thumbnail: `${localVideoPath}.jpg`,
    landmarks: `${localVideoPath}.json`,
  };
}
