import { openTakePart } from "@/features/queue/repositories/takeRepository";
import type { NewTake } from "@/features/queue/types";
import { videoStill } from "@/services/device/videoStill";

/** The preview waits for the thumbnail, and a decoder can stall on an interrupted video. */
const PATIENCE_MS = 3000;

async function stillOf({ localVideoPath }: NewTake, atMs: number): Promise<string | null> {
  const video = await openTakePart(localVideoPath, "video");
  return video && videoStill(video.uri, atMs / 1000).finally(video.close);
}

/** A JPEG's URI, or null where the device makes none. The server then makes its own. */
export function takeThumbnail(take: NewTake, atMs: number): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE_MS);
    void stillOf(take, atMs)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
