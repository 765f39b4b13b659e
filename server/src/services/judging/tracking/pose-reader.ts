import {
  type AsyncModel,
  createDetectorInput,
  createLandmarkerInput,
  cropBilinear,
  type Detection,
  type PixelImage,
  type PoseModels,
  readDetections,
  readSighting,
  type Region,
  type Sighting,
  type Size,
  wholeImageRegion,
} from "@sidejudge/pose";

import type { Reel } from "../../video";

/** The two pose models, aimed at any frame of one video. Frames are named by their index. */
export type PoseReader = {
  size: Size;
  timesMs: number[];
  detect(index: number, quarterTurns: number): Promise<Detection[]>;
  sight(index: number, region: Region): Promise<Sighting | null>;
};

/** Below the detector's usual 0.5, since the landmark model confirms whatever is used. */
const MIN_DETECTION_SCORE = 0.3;

export async function createPoseReader(
  pictures: Reel<PixelImage>,
  models: PoseModels<AsyncModel>,
): Promise<PoseReader> {
  const detectorInput = createDetectorInput();
  const landmarkerInput = createLandmarkerInput();
  let open = { index: 0, image: await pictures.read(0) };
  const size = { width: open.image.width, height: open.image.height };

  async function imageAt(index: number): Promise<PixelImage> {
    if (open.index !== index) open = { index, image: await pictures.read(index) };
    return open.image;
  }

  return {
    size,
    timesMs: pictures.timesMs,
    async detect(index, quarterTurns) {
      const region = wholeImageRegion(size, quarterTurns);
      cropBilinear(await imageAt(index), region, detectorInput);
      return readDetections(
        await models.detector(detectorInput.values),
        region,
        MIN_DETECTION_SCORE,
      );
    },
    async sight(index, region) {
      cropBilinear(await imageAt(index), region, landmarkerInput);
      return readSighting(await models.landmarker(landmarkerInput.values), region, size);
    },
  };
}
