import { randomUUID } from "node:crypto";

import { UPLOAD_PARTS, type UploadReply, type UploadSizes } from "@sidejudge/core";

import { type Chunk, discardUpload, missingChunks } from "./chunks";
import {
  type ChunkPlace,
  countUnfinishedUploads,
  findOpenUpload,
  findUpload,
  insertChunk,
  insertUpload,
  touchUpload,
} from "./repository";
import type { Context } from "../../context";
import type { UploadRow } from "../../db/schema/uploads";
import type { Transaction } from "../../db/types";
import { HttpError, notFound, unavailable } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { chunkKey, liftKeys } from "../../services/storage/keys";
import { startAnalysis } from "../analysis/start";
import { requireOwnLift } from "../lifts/access";
import { lockLift, moveStatus } from "../lifts/repository";

export const UNFINISHED_UPLOADS_PER_USER = 50;

type Sending = { viewer: Viewer; liftId: string; sizes: UploadSizes };
type Progress = { reply: UploadReply; uploadId?: string };

async function beginUpload(ctx: Context, tx: Transaction, sending: Sending): Promise<UploadRow> {
  const { viewer, liftId, sizes } = sending;
  await discardUpload(tx, liftId);
  if ((await countUnfinishedUploads(tx, viewer.id)) >= UNFINISHED_UPLOADS_PER_USER) {
    const message = `You have ${UNFINISHED_UPLOADS_PER_USER} unfinished or failed lifts. Finish or delete some.`;
    throw new HttpError(429, "too_many_uploads", message);
  }
  const upload = { ...sizes, id: randomUUID(), liftId, touchedAt: ctx.now() };
  await insertUpload(tx, upload);
  await moveStatus(tx, liftId, "uploading");
  return upload;
}

/** Other sizes mean other files, whose chunks must not be mixed with those that have arrived. */
function isOfSameFiles(upload: UploadRow, { sizes }: Sending): boolean {
  return UPLOAD_PARTS.every((part) => upload[`${part}Bytes`] === sizes[`${part}Bytes`]);
}

/** Notes a stored chunk, if there is one, and queues the analysis together with the last. */
function advance(
  ctx: Context,
  sending: Sending,
  stored?: ChunkPlace & { uploadId: string },
): Promise<Progress> {
  const done = { reply: liftKeys(sending.liftId) };
  return ctx.db.transaction(async (tx) => {
    // Under this lock, exactly one request finds the upload complete.
    const lift = await lockLift(tx, sending.liftId);
    if (!lift) throw notFound("lift");
    if (lift.status === "analysing" || lift.status === "scored") return done;

    const begun = await findUpload(tx, lift.id);
    const upload =
      begun && isOfSameFiles(begun, sending) ? begun : await beginUpload(ctx, tx, sending);
    if (stored?.uploadId === upload.id) {
      await insertChunk(tx, upload.id, stored);
      await touchUpload(tx, upload.id, ctx.now());
    }
    const missing = await missingChunks(tx, upload);
    if (missing) return { reply: { missing }, uploadId: upload.id };
    if (lift.status === "uploading") await startAnalysis(tx, lift);
    return done;
  });
}

async function storeChunk(
  ctx: Context,
  sending: Sending,
  uploadId: string,
  { part, index, bytes }: Chunk,
): Promise<UploadReply> {
  await ctx.storage.put(chunkKey(uploadId, part, index), bytes).catch((err: unknown) => {
    ctx.log.error({ err }, "Could not store a chunk");
    throw unavailable("The server cannot store videos right now. Try again shortly.");
  });
  return (await advance(ctx, sending, { uploadId, part, index })).reply;
}

export async function receiveChunk(
  ctx: Context,
  sending: Sending,
  chunk: Chunk | null,
): Promise<UploadReply> {
  const { viewer, liftId } = sending;
  // Nearly every chunk continues an upload, and so needs only the transaction that notes it.
  const open = chunk && (await findOpenUpload(ctx.db, viewer.id, liftId));
  if (open && isOfSameFiles(open, sending)) return storeChunk(ctx, sending, open.id, chunk);

  await requireOwnLift(ctx.db, viewer, liftId);
  const { reply, uploadId } = await advance(ctx, sending);
  return chunk && uploadId ? storeChunk(ctx, sending, uploadId, chunk) : reply;
}
