import { judgeLift } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import { overlayShapes } from "./overlayShapes";
import { lifterTrack } from "../../../../test/lifter";

const track = lifterTrack({ discipline: "squat", reps: 2 });
const { reps } = judgeLift(track, { discipline: "squat" });
const set = { discipline: "squat" as const, track, reps, heightCm: null };
const bottomMs = reps[1]!.evidence.depth.tMs;

const heightsIn = (path: string) => [...path.matchAll(/ ([\d.]+)/g)].map(([, y]) => Number(y));

describe("overlayShapes", () => {
  it("traces the bar through the present rep alone", () => {
    const trail = heightsIn(overlayShapes(set, bottomMs, null)!.barPath);
    const rises = trail.filter((y, at) => y < (trail[at - 1] ?? 0) - 1);

    expect(trail.at(-1)! - trail[0]!).toBeGreaterThan(track.height / 10);
    expect(rises).toEqual([]);
    expect(overlayShapes(set, 0, null)).toMatchObject({ barPath: "", limb: "", level: "" });
  });

  it("draws a deep squat's hip below the level that it had to reach", () => {
    const { limb, level } = overlayShapes(set, bottomMs, "depth")!;

    expect(Math.max(...heightsIn(limb))).toBeGreaterThan(heightsIn(level)[0]!);
  });
});
