import { z } from "zod";

import { LANDMARK_COUNT, type PoseFrame, type PoseTrack } from "../body";
import { LIMITS } from "../limits";

const pointSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });
const wrongCount = `a frame must have ${LANDMARK_COUNT} landmarks`;

const poseFrameSchema = z.object({
  tMs: z.number(),
  landmarks: z
    .array(pointSchema.extend({ visibility: z.number().min(0).max(1) }))
    .length(LANDMARK_COUNT, wrongCount),
  world: z.array(pointSchema).length(LANDMARK_COUNT, wrongCount).optional(),
}) satisfies z.ZodType<PoseFrame>;

/** The `landmarks` part of an upload is this, as JSON. */
export const poseFramesSchema = z
  .array(poseFrameSchema)
  .max(LIMITS.poseFrames, `there can be at most ${LIMITS.poseFrames} frames`);

export const poseTrackSchema = z.object({
  width: z.number(),
  height: z.number(),
  frames: poseFramesSchema,
}) satisfies z.ZodType<PoseTrack>;
