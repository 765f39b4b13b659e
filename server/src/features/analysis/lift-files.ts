import { join } from "node:path";

import type { Take } from "./take";
import { cleanPicture } from "../../services/images";
import { liftFileKey, liftKeys } from "../../services/storage/keys";
import type { Storage } from "../../services/storage/storage";
import { extractThumbnail, probeVideo, stripMetadata } from "../../services/video";

const THUMBNAIL_SIZE = {
  width: 720,
  height: 720,
  fit: "inside",
  withoutEnlargement: true,
} as const;

/** Stores the take's video and thumbnail as others may see them: without the place they were shot. */
export async function storeLiftFiles(
  storage: Storage,
  liftId: string,
  { dir, videoPath, thumbnailPath }: Take,
  signal: AbortSignal,
): Promise<{ videoKey: string; thumbKey: string }> {
  const { videoKey: playableKey, thumbKey } = liftKeys(liftId);
  const facts = await probeVideo(videoPath, signal);

  const stripped = join(dir, "stripped");
  const { contentType } = await stripMetadata(videoPath, stripped, facts, signal);
  const stopgap = contentType === "video/webm" ? "recording.webm" : "recording.mp4";
  const videoKey = facts.playable ? playableKey : liftFileKey(liftId, stopgap);
  await storage.putFile(videoKey, stripped);

  const fromDevice = thumbnailPath && (await cleanPicture(thumbnailPath, THUMBNAIL_SIZE));
  if (fromDevice) {
    await storage.put(thumbKey, fromDevice);
  } else {
    const still = join(dir, "still");
    await extractThumbnail(stripped, still, { atS: facts.durationS / 2, signal });
    await storage.putFile(thumbKey, still);
  }
  return { videoKey, thumbKey };
}
