import { describe, expect, it } from "vitest";

import { framesBetween, poseAt } from "./trackTime";

const frames = [0, 100, 200, 1200].map((tMs) => ({
  tMs,
  landmarks: [{ x: tMs / 2000, y: 0.5, z: 0, visibility: 1 }],
}));

describe("poseAt", () => {
  it("blends the two frames around a moment", () => {
    expect(poseAt(frames, 150)?.landmarks[0]?.x).toBeCloseTo(0.075);
    expect(poseAt(frames, 100)?.landmarks[0]?.x).toBe(0.05);
  });

  it("draws nothing where the lifter was lost, but keeps the frames at the gap's edges", () => {
    expect(poseAt(frames, 700)).toBeNull();
    expect(poseAt(frames, 210)).toBe(frames[2]);
    expect(poseAt(frames, 1190)).toBe(frames[3]);
    expect(poseAt(frames, 2000)).toBeNull();
    expect(poseAt([], 0)).toBeNull();
  });
});

it("framesBetween includes both ends", () => {
  expect(framesBetween(frames, 100, 200).map(({ tMs }) => tMs)).toEqual([100, 200]);
});
