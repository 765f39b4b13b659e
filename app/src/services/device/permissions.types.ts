export type PermissionKind = "camera" | "microphone" | "photos";

/** `undetermined` can still be asked for. `unavailable` does not exist on this device. */
export type PermissionStatus = "granted" | "undetermined" | "denied" | "unavailable";

export type Permissions = {
  status(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system's prompt unless it is already answered. Never gives `undetermined`. */
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
};
