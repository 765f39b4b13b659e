// A drawn lifter: video that is free of any licence, with known truth. Start at `script.ts`.

export { lifterFrame } from "./drawing/scene";
export { lifterTimeline } from "./performance";
export { LIFTER_FAULTS } from "./script";
export type { LifterScript, RepScript } from "./script";
export { lifterTrack } from "./track";
export { cameraFile, lifterVideo } from "./video";
