/** Every file lies in the folder of a lift or a user, and is shown and purged with its owner. */
export const OWNER_KINDS = ["lifts", "users"] as const;
export type OwnerKind = (typeof OWNER_KINDS)[number];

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
