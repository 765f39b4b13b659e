import { SHARE_CARD, SHARE_FRAME } from "@sidejudge/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { layOut, lifterBox } from "./layout";
import { lifterTrack } from "../../../../test/lifter";

const span = fc
  .tuple(fc.integer({ min: 0, max: 90 }), fc.integer({ min: 10, max: 100 }))
  .map(([start, length]) => [start / 100, Math.min(length, 100 - start) / 100] as const);

const videoSize = fc.constantFrom(
  { width: 720, height: 1280 },
  { width: 1920, height: 1080 },
  { width: 640, height: 480 },
  { width: 1081, height: 1081 },
);

describe("the share video's layout", () => {
  it("shows the whole lifter below the card, undistorted, wherever they stand", () => {
    const property = fc.property(videoSize, span, span, (video, [x, width], [y, height]) => {
      const { crop, place } = layOut(video, { x, y, width, height });
      const scale = place.height / crop.height;
      const rounding = 4;

      expect(crop.x).toBeLessThanOrEqual(x * video.width + 1e-3);
      expect(crop.x + crop.width).toBeGreaterThan((x + width) * video.width - rounding);
      expect(crop.y + crop.height).toBeGreaterThan((y + height) * video.height - rounding);
      expect(place.y + (y * video.height - crop.y) * scale).toBeGreaterThan(
        SHARE_CARD.y + SHARE_CARD.height - rounding,
      );
      expect(crop.x + crop.width).toBeLessThanOrEqual(video.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(video.height);
      expect(place.x + place.width).toBeLessThanOrEqual(SHARE_FRAME.width);
      expect(place.y + place.height).toBeLessThanOrEqual(SHARE_FRAME.height);
      expect(place.width / crop.width / scale).toBeCloseTo(1, 1);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it("fills the frame with an upright video that has room above the lifter", () => {
    const video = { width: 720, height: 1280 };
    expect(layOut(video, { x: 0.2, y: 0.4, width: 0.6, height: 0.55 })).toEqual({
      crop: { x: 0, y: 0, ...video },
      place: { x: 0, y: 0, ...SHARE_FRAME },
    });
  });

  it("boxes every joint of the whole set, and the whole video where nobody was found", () => {
    const track = lifterTrack({ discipline: "ohp", reps: 1, width: 1280, height: 720 });
    const box = lifterBox(track.frames, track);
    const outside = track.frames
      .flatMap((frame) => frame.landmarks)
      .filter(
        ({ x, y }) => x < box.x || x > box.x + box.width || y < box.y || y > box.y + box.height,
      );

    expect(outside).toEqual([]);
    expect(box.width).toBeLessThan(0.6);
    expect(lifterBox([], track)).toEqual({ x: 0, y: 0, width: 1, height: 1 });
  });
});
