import type { UploadPart } from "@sidejudge/core";

/** Every file lies in the folder of the row that it belongs to, and is shown and purged with it. */
export type OwnerKind = "lifts" | "users" | "uploads";

export function ownerFolder(kind: OwnerKind, id: string): string {
  return `${kind}/${id}`;
}

export function liftFileKey(liftId: string, name: string): string {
  return `${ownerFolder("lifts", liftId)}/${name}`;
}

/** The files that a scored lift ends up with. The track is a `PoseTrack` as JSON. */
export function liftKeys(liftId: string): { videoKey: string; thumbKey: string; trackKey: string } {
  return {
    videoKey: liftFileKey(liftId, "video.mp4"),
    thumbKey: liftFileKey(liftId, "thumb.jpg"),
    trackKey: liftFileKey(liftId, "track.json"),
  };
}

export function chunkKey(uploadId: string, part: UploadPart, index: number): string {
  return `${ownerFolder("uploads", uploadId)}/${part}-${index}`;
}
