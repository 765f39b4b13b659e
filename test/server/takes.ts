import { createHash, randomBytes, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import {
  API,
  chunkCount,
  type ChunkLabel,
  chunkSpan,
  type NewLift,
  UPLOAD_PARTS,
  type UploadSizes,
} from "@sidejudge/core";

import type { Client } from "./client";
import { withScratchDir } from "../../server/src/services/scratch";
import { runProgram } from "../services/processes";

export type TakeFiles = { video: Buffer; thumbnail?: Buffer; landmarks?: Buffer };
export type ChunkForm = { fields: UploadSizes & ChunkLabel; file: Buffer };

export function newLift(changes: Partial<NewLift> = {}): NewLift {
  return {
    id: randomUUID(),
    discipline: "squat",
    weightKg: 200,
    reps: 1,
    bodyweightKg: 83,
    sex: "male",
    country: "DE",
    recordedAt: new Date().toISOString(),
    ...changes,
  };
}

/** One second of a test pattern, as H.264 in MP4 unless ffmpeg is given other output options. */
export function tinyVideo(output = ["-pix_fmt", "yuv420p", "-f", "mp4"]): Promise<Buffer> {
  return withScratchDir(async (dir) => {
    const file = path.join(dir, "video");
    await runProgram("ffmpeg", ["-f", "lavfi", "-i", "testsrc=s=72x128:r=10:d=1", ...output, file]);
    return readFile(file);
  });
}

/** The same MP4 in a larger file: readers skip a box named "free". */
export function padded(video: Buffer, extraBytes: number): Buffer {
  const box = randomBytes(extraBytes);
  box.writeUInt32BE(extraBytes);
  box.write("free", 4);
  return Buffer.concat([video, box]);
}

export function sizesOf({ video, thumbnail, landmarks }: TakeFiles): UploadSizes {
  return {
    videoBytes: video.length,
    thumbnailBytes: thumbnail?.length ?? 0,
    landmarksBytes: landmarks?.length ?? 0,
  };
}

export function chunkForms(take: TakeFiles): ChunkForm[] {
  return UPLOAD_PARTS.flatMap((part) => {
    const bytes = take[part] ?? Buffer.alloc(0);
    return Array.from({ length: chunkCount(bytes.length) }, (_, index) => {
      const { offset, length } = chunkSpan(bytes.length, index);
      const file = bytes.subarray(offset, offset + length);
      const sha256 = createHash("sha256").update(file).digest("hex");
      return { fields: { ...sizesOf(take), part, index, sha256 }, file };
    });
  });
}

export async function uploadTake(client: Client, liftId: string, take: TakeFiles): Promise<void> {
  for (const form of chunkForms(take)) {
    await client.call(API.uploadChunk, { params: { id: liftId }, form });
  }
}
