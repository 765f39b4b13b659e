import { readFile } from "node:fs/promises";

import { type PoseFrame, poseFramesSchema } from "@sidejudge/core";

import { BadMediaError } from "../../video";

function malformed(cause: string): BadMediaError {
  return new BadMediaError(`The pose landmarks sent with this video are malformed: ${cause}.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw malformed("they are not valid JSON");
  }
}

/** Reads the landmarks that a device uploaded, in time order. */
export async function readDeviceFrames(file: string): Promise<PoseFrame[]> {
  const parsed = poseFramesSchema.safeParse(parseJson(await readFile(file, "utf8")));
  if (parsed.success) return parsed.data.sort((a, b) => a.tMs - b.tMs);
  const { message, path } = parsed.error.issues[0]!;
  throw malformed(path.length > 0 ? `${message} (at ${path.join(".")})` : message);
}
