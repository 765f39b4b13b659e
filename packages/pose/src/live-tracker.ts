import type { Discipline } from "@sidejudge/core";
import type { PoseFrame } from "@sidejudge/core/body";

import { cropBilinear, cropNearest, type ModelInput, type PixelImage } from "./crop";
import { createDetectorInput, readDetections } from "./detector";
import { createLandmarkerInput, readSighting } from "./landmarker";
import type { AsyncModel, PoseModels, SyncModel } from "./model";
import { isUpsideDown, prominence } from "./prominence";
import { type Region, regionDistance, type Size, wholeImageRegion } from "./region";

/** What following a lifter through a camera's frames carries from one frame to the next. */
export type LiveTracker = {
  discipline: Discipline;
  /** Where the lifter was last seen; null while nobody is followed. */
  region: Region | null;
  scans: number;
  scannedAtMs: number;
  detectorInput: ModelInput;
  landmarkerInput: ModelInput;
};

const MIN_DETECTION_SCORE = 0.5;
/** The model stays on whoever it has, so look around now and then in case that is a spotter. */
const RESCAN_MS = 2000;
const TAKEOVER_PROMINENCE = 2;
const SAME_PERSON_DISTANCE = 0.15;

export function startLiveTracker(discipline: Discipline): LiveTracker {
  "worklet";
  return {
    discipline,
    region: null,
    scans: 0,
    scannedAtMs: 0,
    detectorInput: createDetectorInput(),
    landmarkerInput: createLandmarkerInput(),
  };
}

/** The region that the detector should scan in this frame, or null if no scan is due. */
function dueScan(tracker: LiveTracker, size: Size, tMs: number): Region | null {
  "worklet";
  if (tracker.region && Math.abs(tMs - tracker.scannedAtMs) < RESCAN_MS) return null;
  tracker.scannedAtMs = tMs;
  // Someone who is missed at one turn of the picture is often found at another.
  return wholeImageRegion(size, tracker.region ? 0 : tracker.scans++ % 4);
}

function takeScan(tracker: LiveTracker, outputs: Float32Array[], scan: Region, size: Size): void {
  "worklet";
  const followed = tracker.region;
  let best = followed ? TAKEOVER_PROMINENCE * prominence(followed, size, tracker.discipline) : 0;
  for (const { region } of readDetections(outputs, scan, MIN_DETECTION_SCORE)) {
    if (followed && regionDistance(followed, region) < SAME_PERSON_DISTANCE) continue;
    const claim = prominence(region, size, tracker.discipline);
    if (claim <= best) continue;
    best = claim;
    tracker.region = region;
  }
}

function takeSighting(
  tracker: LiveTracker,
  outputs: Float32Array[],
  size: Size,
  tMs: number,
): PoseFrame | null {
  "worklet";
  const sighting = tracker.region && readSighting(outputs, tracker.region, size);
  tracker.region = null;
  if (!sighting || isUpsideDown(sighting.region)) return null;
  tracker.region = sighting.region;
  return { tMs, landmarks: sighting.landmarks, world: sighting.world };
}

/** Finds the lifter in the next frame, inside a phone's frame processor. */
export function trackFrameSync(
  tracker: LiveTracker,
  models: PoseModels<SyncModel>,
  image: PixelImage,
  tMs: number,
): PoseFrame | null {
  "worklet";
  const scan = dueScan(tracker, image, tMs);
  if (scan) {
    cropNearest(image, scan, tracker.detectorInput);
    takeScan(tracker, models.detector(tracker.detectorInput.values), scan, image);
  }
  if (!tracker.region) return null;
  cropNearest(image, tracker.region, tracker.landmarkerInput);
  return takeSighting(tracker, models.landmarker(tracker.landmarkerInput.values), image, tMs);
}

/** Finds the lifter in the next frame. Await each call before the next: they share buffers. */
export async function trackFrame(
  tracker: LiveTracker,
  models: PoseModels<AsyncModel>,
  image: PixelImage,
  tMs: number,
): Promise<PoseFrame | null> {
  const scan = dueScan(tracker, image, tMs);
  if (scan) {
    cropBilinear(image, scan, tracker.detectorInput);
    takeScan(tracker, await models.detector(tracker.detectorInput.values), scan, image);
  }
  if (!tracker.region) return null;
  cropBilinear(image, tracker.region, tracker.landmarkerInput);
  return takeSighting(tracker, await models.landmarker(tracker.landmarkerInput.values), image, tMs);
}
