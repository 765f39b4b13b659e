import type { PermissionKind, Permissions, PermissionStatus } from "./permissions.types";

async function status(kind: PermissionKind): Promise<PermissionStatus> {
  // A page has no photo library, and gets a camera only over HTTPS or on localhost.
  if (kind === "photos" || !window.isSecureContext) return "unavailable";
  // Firefox before 132 rejects these names.
  const known = await navigator.permissions.query({ name: kind }).catch(() => null);
  return !known || known.state === "prompt" ? "undetermined" : known.state;
}

export const permissions: Permissions = {
  status,
  async request(kind) {
    const known = await status(kind);
    if (known !== "undetermined") return known;
    try {
      const wanted = kind === "camera" ? { video: true } : { audio: true };
      const stream = await navigator.mediaDevices.getUserMedia(wanted);
      stream.getTracks().forEach((track) => track.stop());
      return "granted";
    } catch (error) {
      return error instanceof Error && error.name === "NotAllowedError" ? "denied" : "unavailable";
    }
  },
  openSettings: null,
};
