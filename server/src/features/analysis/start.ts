import { z } from "zod";

import type { Context } from "../../context";
import type { Transaction } from "../../db/types";
import { conflict } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { requireOwnLift } from "../lifts/access";
import { moveStatus } from "../lifts/repository";
import { lockLift } from "../standing/repository";
import { findUpload, touchUpload } from "../uploads/repository";

export const ANALYSE_LIFT = jobKind({
  name: "analyse_lift",
  lane: "analysis",
  payload: z.object({ liftId: z.uuid() }),
});

export async function startAnalysis(tx: Transaction, liftId: string): Promise<void> {
  await moveStatus(tx, liftId, "analysing");
  await enqueueJob(tx, ANALYSE_LIFT, { liftId });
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
      await startAnalysis(tx, liftId);
    } else {
      await moveStatus(tx, liftId, "uploading");
    }
  });
}
