import type { CameraFeedProps } from "./types";

/** About a second of frames. */
const FAULTS_TO_TELL = 15;

export type TrackingHealth = { frameRead(): void; frameFailed(): void };

/** A frame that cannot be read is skipped. Tracking counts as failed only while every frame is. */
export function trackingHealth(onTracking: CameraFeedProps["onTracking"]): TrackingHealth {
  let faultsInARow = 0;
  return {
    frameRead() {
      if (faultsInARow >= FAULTS_TO_TELL) onTracking("ready");
      faultsInARow = 0;
    },
    frameFailed() {
      if (++faultsInARow === FAULTS_TO_TELL) onTracking("failed");
    },
  };
}
