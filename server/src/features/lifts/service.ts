import type { Readable } from "node:stream";

import {
  dotsPoints,
  type Lift,
  type LiftChanges,
  matchKey,
  type NewLift,
  RAISED_AFTER_POSTING,
  raisedFields,
  weightClassOf,
} from "@sidejudge/core";
import { withClaimedReps } from "@sidejudge/judge";

import { requireOwnLift, requireVisibleLift } from "./access";
import { presentLifts } from "./presenter";
import { storedRecordedAt } from "./recorded-at";
import { findLift, insertLiftOnce, type LiftEdit, removeLift, wasDeleted } from "./repository";
import { findVerdict, storeVerdict } from "./verdict-repository";
import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import type { Transaction } from "../../db/types";
import { conflict, invalid, notFound } from "../../http/errors";
import type { Viewer } from "../../http/route";
import { enqueueJob } from "../../services/jobs/queue";
import { liftKeys } from "../../services/storage/keys";
import { checkGymId } from "../gyms/service";
import { PURGE_LIFT_FILES } from "../media/purge";
import { changeLift, changeStanding } from "../standing/service";

export async function readLift(ctx: Context, viewer: Viewer, liftId: string): Promise<Lift> {
  const [lift] = await presentLifts(ctx, viewer, [liftId]);
  if (!lift) throw notFound("lift");
  return lift;
}

/** The device picks the id, so a repeat gives the lift as it now stands. */
export async function logLift(ctx: Context, viewer: Viewer, lift: NewLift): Promise<Lift> {
  if (!(await findLift(ctx.db, lift.id))) await ctx.limiter.consume("lift", viewer.id);
  await checkGymId(ctx, lift.gymId);
  await ctx.db.transaction(async (tx) => {
    await insertLiftOnce(tx, {
      ...lift,
      ...storedRecordedAt(lift.recordedAt, ctx.now()),
      userId: viewer.id,
      townKey: lift.town ? matchKey(lift.town) : null,
      dots: dotsPoints(lift.sex, lift.bodyweightKg, lift.weightKg),
      weightClass: weightClassOf(lift.sex, lift.bodyweightKg),
      createdAt: ctx.now(),
    });
    // Asked after the insert, which waits for a deletion that is under way.
    const stored = await findLift(tx, lift.id);
    if (stored?.userId !== viewer.id || (await wasDeleted(tx, lift.id))) {
      throw conflict("That id belongs to another lift, or to one that was deleted.");
    }
  });
  return readLift(ctx, viewer, lift.id);
}

/** The badge depends on finding as many reps as were claimed. */
async function recount(tx: Transaction, lift: LiftRow, reps: number): Promise<LiftEdit> {
  const verdict = reps !== lift.reps && (await findVerdict(tx, lift));
  if (!verdict) return {};
  // It leaves its old rep count's record behind, and may take the new one's afresh.
  return { ...(await storeVerdict(tx, lift.id, withClaimedReps(verdict, reps))), isPR: false };
}

export async function updateLift(
  ctx: Context,
  viewer: Viewer,
  liftId: string,
  changes: LiftChanges,
): Promise<Lift> {
  await requireOwnLift(ctx.db, viewer, liftId);
  await ctx.db.transaction((tx) =>
    changeLift(ctx, tx, liftId, async (lift) => {
      const [raised] = lift.postedAt ? raisedFields(lift, changes) : [];
      if (raised) throw invalid({ [raised]: RAISED_AFTER_POSTING });
      return {
        ...changes,
        ...(await recount(tx, lift, changes.reps ?? lift.reps)),
        dots: dotsPoints(lift.sex, lift.bodyweightKg, changes.weightKg ?? lift.weightKg),
      };
    }),
  );
  return readLift(ctx, viewer, liftId);
}

export async function deleteLift(ctx: Context, viewer: Viewer, liftId: string): Promise<void> {
  await ctx.db.transaction((tx) =>
    changeStanding(tx, viewer.id, async () => {
      await requireOwnLift(tx, viewer, liftId);
      await removeLift(tx, liftId);
      await enqueueJob(tx, PURGE_LIFT_FILES, { liftId });
    }),
  );
}

/** A `PoseTrack` as JSON. It can run to megabytes, so it is not parsed on the way. */
export async function readTrack(ctx: Context, viewer: Viewer, liftId: string): Promise<Readable> {
  await requireVisibleLift(ctx.db, viewer, liftId);
  const { trackKey } = liftKeys(liftId);
  if ((await ctx.storage.size(trackKey)) === null) throw notFound("track");
  return ctx.storage.read(trackKey);
}
