export { cropBilinear, cropNearest, type ModelInput, type PixelImage } from "./crop";
export { createDetectorInput, type Detection, readDetections } from "./detector";
export { createLandmarkerInput, readSighting, type Sighting } from "./landmarker";
export { type LiveTracker, startLiveTracker, trackFrame, trackFrameSync } from "./live-tracker";
export type { AsyncModel, PoseModels, SyncModel } from "./model";
export { isUpsideDown, prominence } from "./prominence";
export {
  bodyRegion,
  type Point,
  type Region,
  regionDistance,
  type Size,
  wholeImageRegion,
} from "./region";
