import { create } from "zustand";

import { openTakePart } from "@/features/queue/repositories/takeRepository";
import type { Take } from "@/features/queue/types";
import { copyVideo } from "@/services/device/sharing";
import type { OpenFile } from "@/services/device/takeFiles.types";

const useHeldVideo = create<(OpenFile & { liftId: string }) | null>(() => null);

/** Keeps the newest PR's video at hand while the app runs, so that it can be shared offline. */
export async function holdPlainVideo(take: Take): Promise<void> {
  const original = await openTakePart(take.localVideoPath, "video");
  if (!original) return;
  useHeldVideo.getState()?.close();
  // On a full disk there is no copy, and the card can still be shared alone.
  const copy = await copyVideo(original.uri).catch(() => null);
  original.close();
  useHeldVideo.setState(copy && { ...copy, liftId: take.lift.id }, true);
}

export function usePlainVideo(liftId: string): string | null {
  return useHeldVideo((held) => (held?.liftId === liftId ? held.uri : null));
}
