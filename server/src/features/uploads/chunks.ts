import { createHash } from "node:crypto";

import {
  chunkCount,
  type ChunkLabel,
  chunkSpan,
  UPLOAD_PARTS,
  type UploadPart,
  type UploadSizes,
} from "@sidejudge/core";

import { type ChunkPlace, deleteUpload, receivedChunks } from "./repository";
import type { UploadRow } from "../../db/schema/uploads";
import type { Database, Transaction } from "../../db/types";
import { HttpError, invalid } from "../../http/errors";
import { enqueueJob } from "../../services/jobs/queue";
import { PURGE_CHUNKS } from "../media/purge";

export type Chunk = ChunkPlace & { bytes: Buffer };
type Missing = Record<UploadPart, number[]>;

export function chunkIndices(sizes: UploadSizes, part: UploadPart): number[] {
  return Array.from({ length: chunkCount(sizes[`${part}Bytes`]) }, (_, index) => index);
}

/** The chunk that a form brings, checked against its label; null if it only asks what is missing. */
export function checkedChunk(
  { part, index, sha256, ...sizes }: UploadSizes & Partial<ChunkLabel>,
  bytes: Buffer | null,
): Chunk | null {
  if (!bytes && !part && index === undefined && !sha256) return null;
  if (!bytes || !part || index === undefined || !sha256) {
    throw invalid("Send a chunk together with its part, index and sha256.");
  }
  const { length } = chunkSpan(sizes[`${part}Bytes`], index);
  if (length <= 0) throw invalid({ index: `The ${part} has no chunk ${index}.` });
  if (bytes.length !== length) {
    throw invalid({ chunk: `Chunk ${index} of the ${part} must be ${length} bytes long.` });
  }
  if (createHash("sha256").update(bytes).digest("hex") !== sha256) {
    throw new HttpError(422, "chunk_corrupt", "Part of the upload was damaged on the way.");
  }
  return { part, index, bytes };
}

/** Null once every chunk has arrived. */
export async function missingChunks(db: Database, upload: UploadRow): Promise<Missing | null> {
  const received = await receivedChunks(db, upload.id);
  const absent = (part: UploadPart): number[] =>
    chunkIndices(upload, part).filter((index) => !received.get(part)?.has(index));
  const missing = {
    video: absent("video"),
    thumbnail: absent("thumbnail"),
    landmarks: absent("landmarks"),
  };
  return UPLOAD_PARTS.some((part) => missing[part].length > 0) ? missing : null;
}

export async function discardUpload(tx: Transaction, liftId: string): Promise<void> {
  const upload = await deleteUpload(tx, liftId);
  if (upload) await enqueueJob(tx, PURGE_CHUNKS, { uploadId: upload.id });
}
