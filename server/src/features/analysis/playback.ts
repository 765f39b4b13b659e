import { join } from "node:path";

import { z } from "zod";

import type { Context } from "../../context";
import type { JobRun } from "../../services/jobs/job";
import { enqueueJob, jobKind } from "../../services/jobs/queue";
import { URL_LIFETIME_S } from "../../services/media-signer";
import { withScratchDir } from "../../services/scratch";
import { liftKeys } from "../../services/storage/keys";
import { downloadFile } from "../../services/storage/storage";
import { transcodeForPlayback } from "../../services/video";
import { editLift, findLift } from "../lifts/repository";
import { PURGE_FILE } from "../media/purge";

/** After these, the lift keeps the video as it was recorded. */
const MAX_ATTEMPTS = 40;

export const MAKE_PLAYABLE = jobKind({
  name: "make_playable",
  lane: "render",
  payload: z.object({ liftId: z.uuid() }),
});

/** Replaces a recording that only some clients play, such as a browser's WebM. */
export async function makePlayable(
  { db, storage }: Context,
  { liftId }: { liftId: string },
  { attempt, signal }: JobRun,
): Promise<void> {
  const { videoKey } = liftKeys(liftId);
  const recordingKey = (await findLift(db, liftId))?.videoKey;
  if (!recordingKey || recordingKey === videoKey || attempt > MAX_ATTEMPTS) return;

  await withScratchDir(async (dir) => {
    const [recording, playable] = [join(dir, "recording"), join(dir, "playable")];
    await downloadFile(storage, recordingKey, recording);
    await transcodeForPlayback(recording, playable, signal);
    await storage.putFile(videoKey, playable);
  });
  await db.transaction(async (tx) => {
    await editLift(tx, liftId, { videoKey });
    await enqueueJob(tx, PURGE_FILE, { key: recordingKey }, { delayS: URL_LIFETIME_S });
  });
}
