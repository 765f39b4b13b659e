import type { UploadPart } from "@sidejudge/core";
import { and, count, eq, getTableColumns, lt, ne, sql } from "drizzle-orm";

import { lifts } from "../../db/schema/lifts";
import { uploadChunks, type UploadRow, uploads } from "../../db/schema/uploads";
import type { Database, Transaction } from "../../db/types";

export type ChunkPlace = { part: UploadPart; index: number };

export async function findUpload(db: Database, liftId: string): Promise<UploadRow | undefined> {
  const [upload] = await db.select().from(uploads).where(eq(uploads.liftId, liftId));
  return upload;
}

/** The upload of this user's lift, while it still takes chunks. */
export async function findOpenUpload(
  db: Database,
  userId: string,
  liftId: string,
): Promise<UploadRow | undefined> {
  const [upload] = await db
    .select(getTableColumns(uploads))
    .from(uploads)
    .innerJoin(lifts, eq(lifts.id, uploads.liftId))
    .where(and(eq(lifts.id, liftId), eq(lifts.userId, userId), eq(lifts.status, "uploading")));
  return upload;
}

export async function insertUpload(tx: Transaction, upload: UploadRow): Promise<void> {
  await tx.insert(uploads).values(upload);
}

export async function touchUpload(tx: Transaction, id: string, touchedAt: Date): Promise<void> {
  await tx.update(uploads).set({ touchedAt }).where(eq(uploads.id, id));
}

export async function deleteUpload(
  tx: Transaction,
  liftId: string,
): Promise<UploadRow | undefined> {
  const [upload] = await tx.delete(uploads).where(eq(uploads.liftId, liftId)).returning();
  return upload;
}

export async function insertChunk(
  tx: Transaction,
  uploadId: string,
  { part, index }: ChunkPlace,
): Promise<void> {
  await tx.insert(uploadChunks).values({ uploadId, part, index }).onConflictDoNothing();
}

export async function receivedChunks(
  db: Database,
  uploadId: string,
): Promise<Map<UploadPart, Set<number>>> {
  const rows = await db
    .select({ part: uploadChunks.part, indices: sql<number[]>`json_agg(${uploadChunks.index})` })
    .from(uploadChunks)
    .where(eq(uploadChunks.uploadId, uploadId))
    .groupBy(uploadChunks.part);
  return new Map(rows.map(({ part, indices }) => [part, new Set(indices)]));
}

export async function listUploadIdsOf(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ id: uploads.id })
    .from(uploads)
    .innerJoin(lifts, eq(lifts.id, uploads.liftId))
    .where(eq(lifts.userId, userId));
  return rows.map(({ id }) => id);
}

/** Those that wait for the server are left out: their owner has done all that they can. */
export async function countUnfinishedUploads(db: Database, userId: string): Promise<number> {
  const [unfinished] = await db
    .select({ count: count() })
    .from(uploads)
    .innerJoin(lifts, eq(lifts.id, uploads.liftId))
    .where(and(eq(lifts.userId, userId), ne(lifts.status, "analysing")));
  return unfinished?.count ?? 0;
}

/** Locks the lifts whose uploads nobody has touched since then, and gives their ids. */
export async function lockAbandoned(tx: Transaction, since: Date): Promise<string[]> {
  const rows = await tx
    .select({ id: lifts.id })
    .from(uploads)
    .innerJoin(lifts, eq(lifts.id, uploads.liftId))
    .where(and(lt(uploads.touchedAt, since), ne(lifts.status, "analysing")))
    .for("no key update", { skipLocked: true });
  return rows.map(({ id }) => id);
}
