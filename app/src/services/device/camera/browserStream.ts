import type { Facing } from "./types";

const FAILURES: Record<string, string> = {
  NotAllowedError: "The browser blocked the camera. Allow it for this site and try again.",
  NotFoundError: "This device has no camera that the browser can use.",
};

/** Opens the camera, without sound if the microphone is missing or busy. Errors are fit to show. */
export async function openStream(facing: Facing, withSound: boolean): Promise<MediaStream> {
  const video = {
    facingMode: facing === "front" ? "user" : "environment",
    width: 1280,
    height: 720,
    // The nearest size that the camera has. Cropping it to shape would cut off head and feet.
    resizeMode: "none",
  };
  // Voice processing would treat the gym as noise, and duck the lifter's music.
  const audio = withSound && { echoCancellation: false, noiseSuppression: false };
  try {
    return await navigator.mediaDevices.getUserMedia({ video, audio });
  } catch (error) {
    if (withSound) return openStream(facing, false);
    const known = error instanceof Error ? FAILURES[error.name] : undefined;
    throw new Error(known ?? "The camera did not start. Another app may be using it.");
  }
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) {
    // Chromium keeps a track with a handler alive, and with it the whole camera screen.
    track.onended = null;
    track.stop();
  }
}

export function facesUser(stream: MediaStream): boolean {
  return stream.getVideoTracks()[0]?.getSettings().facingMode === "user";
}
