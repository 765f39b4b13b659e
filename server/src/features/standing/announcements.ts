import { wearsBadge } from "@sidejudge/core";

import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { publishEvent } from "../../services/events";
import { findVerdict } from "../lifts/verdict-repository";
import { notify } from "../notifications/service";

/** Tells a lift's owner that its analysis has ended, or that it has since won or lost the badge. */
export async function announceChange(
  ctx: Context,
  tx: Transaction,
  before: LiftRow,
  after: LiftRow,
): Promise<void> {
  const { id: liftId, userId, status, formScore, verified, verifiedRevoked } = after;
  if (status !== before.status) {
    const feedback = (await findVerdict(tx, after))?.feedback ?? [];
    const outcome = { status, formScore, verified, feedback };
    await publishEvent(tx, userId, { type: "analysis.done", liftId, ...outcome });
    await notify(ctx, tx, { type: "analysis", userId, liftId });
  } else if (wearsBadge(after) !== wearsBadge(before)) {
    const badge = { verified, verifiedRevoked };
    await publishEvent(tx, userId, { type: "verification.changed", liftId, ...badge });
    await notify(ctx, tx, { type: "verification", userId, liftId });
  }
}
