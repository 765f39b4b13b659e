import { LANDMARK_COUNT, LIMITS, type PoseFrame, poseFramesSchema } from "@sidejudge/core";
import { z } from "zod";

import { BadMediaError } from "../../video";

/** A landmark and its world point are nine values together. */
const MAX_VALUES = LIMITS.poseFrames * LANDMARK_COUNT * 10;
const TOO_MANY = `there can be at most ${LIMITS.poseFrames} frames of ${LANDMARK_COUNT} landmarks`;

const shortList = z.array(z.unknown()).max(LANDMARK_COUNT, TOO_MANY);

// zod reports on every element of a list before it checks the length, so lengths go first.
const boundedFramesSchema = z
  .array(z.unknown())
  .max(LIMITS.poseFrames, { error: TOO_MANY, abort: true })
  .pipe(z.array(z.looseObject({ landmarks: shortList, world: shortList.optional() })));

function malformed(cause: string): BadMediaError {
  return new BadMediaError(`The pose landmarks sent with this video are malformed: ${cause}.`);
}

function parseJson(text: string): unknown {
  // Megabytes of empty objects would take a hundred times their size once parsed.
  const valueStart = /[,[{]/g;
  for (let values = 0; valueStart.test(text); values++) {
    if (values > MAX_VALUES) throw malformed(TOO_MANY);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw malformed("they are not valid JSON");
  }
}

function parseList<List>(schema: z.ZodType<List>, list: unknown, firstFrame: number): List {
  const parsed = schema.safeParse(list);
  if (parsed.success) return parsed.data;
  const { message, path } = parsed.error.issues[0]!;
  const [index, ...field] = path;
  const where = [`frame ${firstFrame + Number(index) + 1}`, field.join(".")].filter(Boolean);
  throw malformed(index === undefined ? message : `${message} (${where.join(", ")})`);
}

/** Reads the landmarks that a device uploaded, in time order. It stops at the first bad frame. */
export function parseDeviceFrames(text: string): PoseFrame[] {
  return parseList(boundedFramesSchema, parseJson(text), 0)
    .flatMap((frame, index) => parseList(poseFramesSchema, [frame], index))
    .sort((a, b) => a.tMs - b.tMs);
}
