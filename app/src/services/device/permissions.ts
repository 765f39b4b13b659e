import { openSettings } from "expo-linking";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { VisionCamera } from "react-native-vision-camera";

import type { PermissionKind, Permissions, PermissionStatus } from "./permissions.types";

const CAPTURE_STATUSES = {
  authorized: "granted",
  "not-determined": "undetermined",
  denied: "denied",
  restricted: "denied",
} as const;

/** The app adds videos to the library and never reads it. */
const ADD_ONLY = true;

const PROMPTS: Record<PermissionKind, () => Promise<boolean>> = {
  camera: () => VisionCamera.requestCameraPermission(),
  microphone: () => VisionCamera.requestMicrophonePermission(),
  photos: async () => (await requestPermissionsAsync(ADD_ONLY)).granted,
};

async function status(kind: PermissionKind): Promise<PermissionStatus> {
  if (kind !== "photos") return CAPTURE_STATUSES[VisionCamera[`${kind}PermissionStatus`]];
  const { granted, canAskAgain } = await getPermissionsAsync(ADD_ONLY);
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const permissions: Permissions = {
  status,
  async request(kind) {
    const known = await status(kind);
    if (known !== "undetermined") return known;
    return (await PROMPTS[kind]()) ? "granted" : "denied";
  },
  openSettings,
};
