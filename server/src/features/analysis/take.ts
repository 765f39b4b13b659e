import { createWriteStream } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

import type { UploadPart } from "@sidejudge/core";

import type { UploadRow } from "../../db/schema/uploads";
import { chunkKey } from "../../services/storage/keys";
import type { Storage } from "../../services/storage/storage";
import { chunkIndices } from "../uploads/chunks";

/** An upload's parts as local files, in a folder that has room for more. */
export type Take = {
  dir: string;
  videoPath: string;
  thumbnailPath: string | null;
  landmarksPath: string | null;
};

/** The store answers, but lacks a chunk that it once held, as after a restore from a backup. */
export class LostTakeError extends Error {}

async function* readPart(
  storage: Storage,
  upload: UploadRow,
  part: UploadPart,
): AsyncIterable<Buffer> {
  for (const index of chunkIndices(upload, part)) {
    const key = chunkKey(upload.id, part, index);
    yield* await storage.read(key).catch(async (error: unknown) => {
      throw (await storage.size(key)) === null ? new LostTakeError(key) : error;
    });
  }
}

export async function assembleTake(
  storage: Storage,
  upload: UploadRow,
  dir: string,
): Promise<Take> {
  async function assemble(part: UploadPart): Promise<string> {
    const path = join(dir, part);
    await pipeline(readPart(storage, upload, part), createWriteStream(path));
    return path;
  }
  return {
    dir,
    videoPath: await assemble("video"),
    thumbnailPath: upload.thumbnailBytes > 0 ? await assemble("thumbnail") : null,
    landmarksPath: upload.landmarksBytes > 0 ? await assemble("landmarks") : null,
  };
}
