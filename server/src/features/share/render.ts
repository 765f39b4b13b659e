import { join } from "node:path";
import { buffer, json } from "node:stream/consumers";

import type { PoseTrack } from "@sidejudge/core";
import sharp from "sharp";
import { z } from "zod";

import { composeShareVideo } from "./compose";
import { advanceRender, findRender, type RenderRef } from "./repository";
import type { Context } from "../../context";
import type { LiftRow } from "../../db/schema/lifts";
import type { JobRun } from "../../services/jobs/job";
import { jobKind } from "../../services/jobs/queue";
import { withProgress } from "../../services/progress";
import { withScratchDir } from "../../services/scratch";
import { liftFileKey, liftKeys } from "../../services/storage/keys";
import { downloadFile } from "../../services/storage/storage";
import { findLift } from "../lifts/repository";
import { findVerdict } from "../lifts/verdict-repository";

/** The lifter is watching, so a render that keeps breaking is soon reported. */
const MAX_ATTEMPTS = 2;

export const RENDER_SHARE = jobKind({
  name: "render_share",
  lane: "render",
  payload: z.object({ liftId: z.uuid(), id: z.uuid() }),
});

export function renderKeys({ liftId, id }: RenderRef): { cardKey: string; videoKey: string } {
  return {
    cardKey: liftFileKey(liftId, `share-${id}.jpg`),
    videoKey: liftFileKey(liftId, `share-${id}.mp4`),
  };
}

async function storeShareVideo(
  ctx: Context,
  lift: LiftRow & { videoKey: string },
  render: RenderRef,
  signal: AbortSignal,
): Promise<void> {
  const { db, storage, log } = ctx;
  const keys = renderKeys(render);
  const { frames } = (await json(await storage.read(liftKeys(lift.id).trackKey))) as PoseTrack;
  const reps = (await findVerdict(db, lift))?.reps ?? [];

  await withScratchDir(async (dir) => {
    const paths = {
      videoPath: join(dir, "video"),
      cardPath: join(dir, "card.png"),
      outputPath: join(dir, "share.mp4"),
    };
    await downloadFile(storage, lift.videoKey, paths.videoPath);
    await sharp(await buffer(await storage.read(keys.cardKey))).toFile(paths.cardPath);
    await withProgress(
      log,
      (progress) => advanceRender(db, render, { progress }),
      (onProgress) => composeShareVideo({ ...paths, frames, reps, signal, onProgress }),
    );
    await storage.putFile(keys.videoKey, paths.outputPath);
  });
}

export async function renderShare(ctx: Context, render: RenderRef, run: JobRun): Promise<void> {
  const { db, storage } = ctx;
  const isLatest = async (): Promise<boolean> =>
    (await findRender(db, render.liftId))?.id === render.id;
  const lift = await findLift(db, render.liftId);

  if (!lift?.videoKey || run.attempt > MAX_ATTEMPTS) {
    await advanceRender(db, render, { status: "failed" });
  } else if (await advanceRender(db, render, { progress: 0 })) {
    await storeShareVideo(ctx, { ...lift, videoKey: lift.videoKey }, render, run.signal);
    await advanceRender(db, render, { status: "ready", progress: 1 });
  }

  const { cardKey, videoKey } = renderKeys(render);
  await storage.remove(cardKey);
  if (!(await isLatest())) await storage.remove(videoKey);
}
