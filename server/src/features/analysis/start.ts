import { z } from "zod";

import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { conflict } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { requireOwnLift } from "../lifts/access";
import { countAnalysing, lockLift, moveStatus } from "../lifts/repository";
import { findUpload, touchUpload } from "../uploads/repository";

export const ANALYSE_LIFT = jobKind({
  name: "analyse_lift",
  lane: "analysis",
  payload: z.object({ liftId: z.uuid() }),
});

/** Lifters take turns, so that one who sends a backlog keeps nobody else waiting. */
export async function startAnalysis(tx: Transaction, lift: LiftRow): Promise<void> {
  const priority = await countAnalysing(tx, lift.userId);
  await moveStatus(tx, lift.id, "analysing");
  await enqueueJob(tx, ANALYSE_LIFT, { liftId: lift.id }, { priority });
}

/** Changes nothing unless the lift has failed. One whose take is gone goes back to `uploading`. */
export async function retryAnalysis(ctx: Context, viewer: Viewer, liftId: string): Promise<void> {
  await requireOwnLift(ctx.db, viewer, liftId);
  await ctx.limiter.consume("analysisRetry", viewer.id);
  await ctx.db.transaction(async (tx) => {
    const lift = await lockLift(tx, liftId);
    if (lift?.status !== "failed") return;
    if (lift.failure?.retryable === false) throw conflict(lift.failure.message);

    const upload = await findUpload(tx, liftId);
    if (upload) {
      await touchUpload(tx, upload.id, ctx.now());
      await startAnalysis(tx, lift);
    } else {
      await moveStatus(tx, liftId, "uploading");
    }
  });
}
