import { z } from "zod";

import { LIMITS } from "../limits";
import { type Endpoint, idParams } from "./endpoint";
import { choice } from "./fields";

export const UPLOAD_PARTS = ["video", "thumbnail", "landmarks"] as const;
export type UploadPart = (typeof UPLOAD_PARTS)[number];

export function chunkCount(partBytes: number): number {
  return Math.ceil(partBytes / LIMITS.chunkBytes);
}

/** Where a chunk lies in its part. Only the last can be short. */
export function chunkSpan(partBytes: number, index: number): { offset: number; length: number } {
  const offset = index * LIMITS.chunkBytes;
  return { offset, length: Math.min(LIMITS.chunkBytes, partBytes - offset) };
}

function partSize(name: string, maxBytes: number): z.ZodCoercedNumber<string | number> {
  const error = `Give the size of the ${name} in bytes.`;
  return z.coerce
    .number<string | number>({ error })
    .int(error)
    .min(0, error)
    .max(maxBytes, `The ${name} can be at most ${maxBytes / 2 ** 20} MB.`);
}

/** Sent with every chunk, always the same. A take without a thumbnail or landmarks gives 0. */
export const uploadSizesSchema = z.object({
  videoBytes: partSize("video", LIMITS.videoBytes).min(1, "The video is empty."),
  thumbnailBytes: partSize("thumbnail", LIMITS.thumbnailBytes).default(0),
  landmarksBytes: partSize("landmarks", LIMITS.landmarksBytes).default(0),
});
export type UploadSizes = z.infer<typeof uploadSizesSchema>;

export const chunkLabelSchema = z.object({
  part: choice("Part", UPLOAD_PARTS),
  index: z.coerce.number<string | number>().int().min(0),
  sha256: z.hash("sha256", { error: "Give the chunk's SHA-256 in hexadecimal." }).toLowerCase(),
});
export type ChunkLabel = z.infer<typeof chunkLabelSchema>;

export const uploadReplySchema = z.union([
  z.object({ missing: z.record(z.enum(UPLOAD_PARTS), z.array(z.int())) }),
  z.object({ videoKey: z.string(), thumbKey: z.string() }),
]);
export type UploadReply = z.infer<typeof uploadReplySchema>;

export const uploadEndpoints = {
  uploadChunk: {
    method: "post",
    path: "/lifts/:id/video",
    summary:
      "Send one chunk, or the sizes alone to ask what is missing; 202 until all have arrived",
    access: "athlete",
    params: idParams,
    form: {
      fields: uploadSizesSchema.extend(chunkLabelSchema.partial().shape),
      file: "chunk",
      maxBytes: LIMITS.chunkBytes,
    },
    response: uploadReplySchema,
  },
} as const satisfies Record<string, Endpoint>;
