import { type LiftFailure, STATUSES_BEFORE, type Verdict } from "@sidejudge/core";
import { withClaimedReps } from "@sidejudge/judge";

import { changeLift } from "./service";
import type { Context } from "../../context";
import type { Transaction } from "../../db/types";
import { type LiftEdit, takeFingerprint } from "../lifts/repository";
import { storeVerdict } from "../lifts/verdict-repository";

type Outcome = Pick<LiftEdit, "durationS" | "videoKey" | "thumbKey"> & {
  verdict: Verdict;
  videoFingerprint: string;
};

/** Scores a lift and tells its owner, once: false where it is gone or no longer being analysed. */
export function recordVerdict(
  ctx: Context,
  tx: Transaction,
  liftId: string,
  { verdict, videoFingerprint, ...video }: Outcome,
): Promise<boolean> {
  return changeLift(ctx, tx, liftId, async (lift) => {
    if (!STATUSES_BEFORE.scored.includes(lift.status)) return null;
    await takeFingerprint(tx, videoFingerprint);
    // The rep count may have been corrected while the video was being judged.
    const findings = await storeVerdict(tx, liftId, withClaimedReps(verdict, lift.reps));
    return { ...video, ...findings, status: "scored", failure: null };
  });
}

/** Fails a lift and tells its owner, once: false where it is gone, scored or failed already. */
export function recordFailure(
  ctx: Context,
  tx: Transaction,
  liftId: string,
  failure: LiftFailure,
): Promise<boolean> {
  return changeLift(ctx, tx, liftId, async (lift) =>
    STATUSES_BEFORE.failed.includes(lift.status) ? { status: "failed", failure } : null,
  );
}
