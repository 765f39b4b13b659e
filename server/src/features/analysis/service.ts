import { type LiftFailure, shortFrame } from "@sidejudge/core";
import { withConditions } from "@sidejudge/judge";

import { MAX_ATTEMPTS } from "./attempts";
import { storeLiftFiles } from "./lift-files";
import { checkOriginality } from "./originality";
import { MAKE_PLAYABLE } from "./playback";
import { assembleTake, LostTakeError, type Take } from "./take";
import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import { publishEvent } from "../../services/events";
import type { JobRun } from "../../services/jobs/job";
import { enqueueJob } from "../../services/jobs/queue";
import type { Judgement } from "../../services/judging";
import { withProgress } from "../../services/progress";
import { withScratchDir } from "../../services/scratch";
import { liftKeys } from "../../services/storage/keys";
import { BadMediaError, FfmpegError } from "../../services/video";
import { findLift } from "../lifts/repository";
import { PURGE_LIFT_FILES } from "../media/purge";
import { recordFailure, recordVerdict } from "../standing/outcomes";
import { discardUpload } from "../uploads/chunks";
import { findUpload } from "../uploads/repository";

const BROKE = { message: "The analysis broke off. Try again.", retryable: true };

class JudgeError extends Error {}

type Analysis = Judgement & { videoKey: string; thumbKey: string };

function judgeTake(
  { db, judge, log }: Context,
  { id: liftId, userId, discipline, reps: claimedReps }: LiftRow,
  { videoPath, landmarksPath }: Take,
  signal: AbortSignal,
): Promise<Judgement> {
  const request = { videoPath, landmarksPath, discipline, claimedReps, signal };
  return withProgress(
    log,
    (progress) => publishEvent(db, userId, { type: "analysis.progress", liftId, progress }),
    (onProgress) => judge.judge({ ...request, onProgress }),
  );
}

async function examine(
  ctx: Context,
  lift: LiftRow,
  take: Take,
  signal: AbortSignal,
): Promise<Analysis> {
  // A verdict is kept only with its files, so without them the judge may as well stop.
  const inVain = new AbortController();
  // Both are waited for, so that neither is still at work when the take's folder is removed.
  const [judged, stored] = await Promise.allSettled([
    judgeTake(ctx, lift, take, AbortSignal.any([signal, inVain.signal])),
    storeLiftFiles(ctx.storage, lift.id, take, signal).catch((error: unknown) => {
      inVain.abort();
      throw error;
    }),
  ]);
  if (stored.status === "rejected") throw stored.reason;
  if (judged.status === "rejected") {
    const cause: unknown = judged.reason;
    throw cause instanceof BadMediaError ? cause : new JudgeError("The judge failed.", { cause });
  }

  const track = { ...judged.value.track, frames: judged.value.track.frames.map(shortFrame) };
  await ctx.storage.put(liftKeys(lift.id).trackKey, Buffer.from(JSON.stringify(track)));
  return { ...judged.value, ...stored.value };
}

function conclude(ctx: Context, liftId: string, analysis: Analysis): Promise<void> {
  const { durationS, fingerprint: videoFingerprint, videoKey, thumbKey } = analysis;
  return ctx.db.transaction(async (tx) => {
    const original = await checkOriginality(tx, videoFingerprint);
    const verdict = withConditions(analysis.verdict, [original]);
    const outcome = { verdict, durationS, videoFingerprint, videoKey, thumbKey };
    if (await recordVerdict(ctx, tx, liftId, outcome)) {
      await discardUpload(tx, liftId);
      if (videoKey === liftKeys(liftId).videoKey) return;
      // After any share video, for which someone is waiting.
      await enqueueJob(tx, MAKE_PLAYABLE, { liftId }, { priority: 1 });
    } else if (!(await findLift(tx, liftId))) {
      await enqueueJob(tx, PURGE_LIFT_FILES, { liftId });
    }
  });
}

/** Null where the job should simply run again. */
function failureFor(error: unknown, { attempt, signal }: JobRun): LiftFailure | null {
  if (signal.aborted) return null;
  if (error instanceof BadMediaError) return { message: error.message, retryable: false };
  if (error instanceof LostTakeError) return BROKE;
  const workBroke = error instanceof JudgeError || error instanceof FfmpegError;
  return workBroke && attempt >= MAX_ATTEMPTS.work ? BROKE : null;
}

export async function analyseLift(
  ctx: Context,
  { liftId }: { liftId: string },
  run: JobRun,
): Promise<void> {
  const lift = await findLift(ctx.db, liftId);
  const upload = await findUpload(ctx.db, liftId);
  if (lift?.status !== "analysing" || !upload) return;
  // Checked first, so that it also ends the tries of a video that kills its worker.
  if (run.attempt > MAX_ATTEMPTS.outage) {
    return void (await ctx.db.transaction((tx) => recordFailure(ctx, tx, liftId, BROKE)));
  }

  try {
    const analysis = await withScratchDir(async (dir) =>
      examine(ctx, lift, await assembleTake(ctx.storage, upload, dir), run.signal),
    );
    await conclude(ctx, liftId, analysis);
  } catch (err) {
    const failure = failureFor(err, run);
    if (!failure) throw err;
    ctx.log.warn({ err }, "Gave up on an analysis");
    await ctx.db.transaction(async (tx) => {
      await recordFailure(ctx, tx, liftId, failure);
      if (err instanceof LostTakeError) await discardUpload(tx, liftId);
    });
  }
}
