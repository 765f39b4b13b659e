import { join } from "node:path";

import { z } from "zod";

import { MAX_ATTEMPTS } from "./attempts";
import type { Context } from "../../context";
import type { JobRun } from "../../services/jobs/job";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { URL_LIFETIME_S } from "../../services/media-signer";
import { withScratchDir } from "../../services/scratch";
import { liftKeys } from "../../services/storage/keys";
import { downloadFile } from "../../services/storage/storage";
import { BadMediaError, FfmpegError, transcodeForPlayback } from "../../services/video";
import { editLift, findLift } from "../lifts/repository";
import { PURGE_FILE } from "../media/purge";

export const MAKE_PLAYABLE = jobKind({
  name: "make_playable",
  lane: "render",
  payload: z.object({ liftId: z.uuid() }),
});

/** Replaces a recording that only some clients play, such as a browser's WebM, if it can. */
export async function makePlayable(
  { db, storage, log }: Context,
  { liftId }: { liftId: string },
  { attempt, signal }: JobRun,
): Promise<void> {
  const { videoKey } = liftKeys(liftId);
  const recordingKey = (await findLift(db, liftId))?.videoKey;
  if (!recordingKey || recordingKey === videoKey || attempt > MAX_ATTEMPTS.outage) return;

  try {
    await withScratchDir(async (dir) => {
      const [recording, playable] = [join(dir, "recording"), join(dir, "playable")];
      await downloadFile(storage, recordingKey, recording);
      await transcodeForPlayback(recording, playable, signal);
      await storage.putFile(videoKey, playable);
    });
  } catch (err) {
    const workBroke = err instanceof FfmpegError || err instanceof BadMediaError;
    if (!workBroke || attempt < MAX_ATTEMPTS.work) throw err;
    return log.warn({ err }, "Left a video as it was recorded");
  }
  await db.transaction(async (tx) => {
    await editLift(tx, liftId, { videoKey });
    await enqueueJob(tx, PURGE_FILE, { key: recordingKey }, { delayS: URL_LIFETIME_S });
  });
}
