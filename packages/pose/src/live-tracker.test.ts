import { type Discipline, JOINT } from "@sidejudge/core";
import { expect, test, vi } from "vitest";

import type { PixelImage } from "./crop";
import { startLiveTracker, trackFrameSync } from "./live-tracker";

type Person = { hips: [number, number]; crown: [number, number] };

const IMAGE: PixelImage = {
  data: new Uint8Array(224 * 224 * 3),
  width: 224,
  height: 224,
  bytesPerRow: 224 * 3,
  format: "rgb",
};
const STANDING: Person = { hips: [112, 112], crown: [112, 42] };
const FAR_OFF: Person = { hips: [30, 100], crown: [30, 70] };
const LYING: Person = { hips: [90, 150], crown: [150, 150] };

/** The detector's answer, with each person on one of the two anchors at pixel (4, 4). */
function detections(people: Person[]) {
  const [boxes, logits] = [new Float32Array(2254 * 12), new Float32Array(2254).fill(-9)];
  people.forEach(({ hips, crown }, anchor) => {
    boxes.set(
      [...crown, 14, 14, ...hips, ...crown].map((pixel) => pixel - 4),
      anchor * 12,
    );
    logits[anchor] = 3;
  });
  return [logits, boxes];
}

/** The landmark model's answer for a body that fits its crop, with every joint at the hips. */
function body(presence: number) {
  const points = new Float32Array(39 * 5).fill(128);
  points[34 * 5 + 1] = 128 - 256 / 2.5;
  return [
    new Float32Array(64 * 64 * 39).fill(-9),
    points,
    new Float32Array(39 * 3),
    Float32Array.of(presence),
  ];
}

function camera(discipline: Discipline) {
  const tracker = startLiveTracker(discipline);
  const detector = vi.fn();
  function hipsAt(tMs: number, people: Person[]) {
    detector.mockReturnValue(detections(people));
    const landmarker = () => body(Math.min(1, people.length));
    const hip = trackFrameSync(tracker, { detector, landmarker }, IMAGE, tMs)?.landmarks[
      JOINT.leftHip
    ];
    return hip && [Math.round(hip.x * 224), Math.round(hip.y * 224)];
  }
  return { hipsAt, detector };
}

test("picks the large, central person, and on the bench the one who lies", () => {
  expect(camera("squat").hipsAt(0, [FAR_OFF, STANDING])).toEqual(STANDING.hips);
  expect(camera("bench").hipsAt(0, [STANDING, LYING])).toEqual(LYING.hips);
});

test("runs the detector again only once the lifter is lost", () => {
  const { hipsAt, detector } = camera("squat");
  hipsAt(0, [STANDING]);
  expect(hipsAt(100, [STANDING])).toEqual(STANDING.hips);
  expect(hipsAt(200, [])).toBeUndefined();
  expect(detector).toHaveBeenCalledTimes(1);
  hipsAt(300, []);
  expect(detector).toHaveBeenCalledTimes(2);
});

test("moves from a bystander to the lifter who steps in, and not back", () => {
  const { hipsAt } = camera("squat");
  expect(hipsAt(0, [FAR_OFF])).toEqual(FAR_OFF.hips);
  expect(hipsAt(2000, [FAR_OFF, STANDING])).toEqual(STANDING.hips);
  expect(hipsAt(4000, [FAR_OFF, STANDING])).toEqual(STANDING.hips);
});
