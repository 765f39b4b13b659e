import { DISCIPLINES, LANDMARK_COUNT, type PoseTrack, verdictSchema } from "@sidejudge/core";
import { decidingSpans, judgeLift } from "@sidejudge/judge";
import { readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import type { LifterScript } from "../lifter";
import { callsOf, changeLandmarks, framesWhere, noise, trackOf, verdictOf, VIEWS } from "./tracks";

const RUNS = { seed: 20270107, numRuns: 40 };

function within(min: number, max: number) {
  return fc.integer({ min: 100 * min, max: 100 * max }).map((hundredths) => hundredths / 100);
}

const clearSets = fc.record({
  discipline: fc.constantFrom(...DISCIPLINES),
  view: fc.constantFrom(...VIEWS),
  reps: fc.constantFrom([{}], [{}, {}], [{ depthCm: -26 }]),
});

function expectUnchanged<T>(
  changes: fc.Arbitrary<T>,
  change: (script: LifterScript, by: T) => PoseTrack,
) {
  fc.assert(
    fc.property(clearSets, changes, (script, by) => {
      const [before, after] = [verdictOf(script), verdictOf(script, change(script, by))];
      expect(before.reps).toHaveLength(script.reps.length);
      expect([callsOf(after), after.score, after.verified]).toEqual([
        callsOf(before),
        before.score,
        before.verified,
      ]);
    }),
    RUNS,
  );
}

describe("a clear verdict stays the same", () => {
  it("in a mirror", () => {
    expectUnchanged(fc.constant(null), (script) => {
      const track = changeLandmarks(trackOf(script), ({ x }) => ({ x: 1 - x }));
      const frames = track.frames.map((frame) => ({
        ...frame,
        world: frame.world?.map((point) => ({ ...point, x: -point.x })),
      }));
      return { ...track, frames };
    });
  });

  it("at any size and place in the picture", () => {
    expectUnchanged(
      fc.tuple(within(0.25, 1), within(0, 1), within(0, 1)),
      (script, [scale, left, top]) =>
        changeLandmarks(trackOf(script), ({ x, y, z }) => ({
          x: x * scale + left * (1 - scale),
          y: y * scale + top * (1 - scale),
          z: z * scale,
        })),
    );
  });

  it("in a wider picture", () => {
    expectUnchanged(within(1, 4), (script, wider) => {
      const track = changeLandmarks(trackOf(script), ({ x, z }) => ({
        x: x / wider,
        z: z / wider,
      }));
      return { ...track, width: track.width * wider };
    });
  });

  it("at any uneven frame rate", () => {
    expectUnchanged(fc.integer({ min: 6, max: 60 }), (script, fps) =>
      framesWhere(
        trackOf({ ...script, fps }),
        (_, index) => index % 2 === 0 || noise(index + fps) < 0,
      ),
    );
  });

  it("under a centimetre of jitter", () => {
    expectUnchanged(fc.nat(1000), (script, seed) =>
      changeLandmarks(trackOf(script), ({ x, y }, index, { tMs }) => ({
        x: x + 0.005 * noise(seed + tMs + index),
        y: y + 0.003 * noise(seed - tMs - index),
      })),
    );
  });

  it("without world landmarks", () => {
    expectUnchanged(fc.constant(null), (script) => {
      const track = trackOf(script);
      return { ...track, frames: track.frames.map(({ tMs, landmarks }) => ({ tMs, landmarks })) };
    });
  });
});

describe("no input makes the judge throw or give NaN", () => {
  const anyNumber = fc.oneof(fc.double(), within(-1, 2), fc.constantFrom(NaN, Infinity, 0));

  function expectSound(track: PoseTrack) {
    for (const discipline of DISCIPLINES) {
      // The schema refuses NaN and the infinities.
      const { score, feedback } = verdictSchema.parse(judgeLift(track, { discipline }));
      expect(score >= 0 && score <= 100 && feedback.length <= 5).toBe(true);
      expect(JSON.stringify(feedback)).not.toMatch(/NaN|Infinity|undefined/);
      const judge = startLiveJudge(discipline);
      const readings = track.frames.map((frame) =>
        readLiveFrame(judge, frame, track.width / track.height),
      );
      expect(
        [...readings, ...decidingSpans(track, discipline)].flatMap(Object.values),
      ).not.toContain(NaN);
    }
  }

  it("when it is nonsense", () => {
    const landmark = fc.record({ x: anyNumber, y: anyNumber, z: anyNumber, visibility: anyNumber });
    const frame = fc.record({
      tMs: anyNumber,
      landmarks: fc.array(landmark, { maxLength: LANDMARK_COUNT + 1, size: "max" }),
    });
    fc.assert(
      fc.property(
        fc.record({ width: anyNumber, height: anyNumber, frames: fc.array(frame) }),
        expectSound,
      ),
      RUNS,
    );
  });

  it("when it is a set with some values spoilt", () => {
    const field = fc.constantFrom("x", "y", "z", "visibility");
    fc.assert(
      fc.property(clearSets, field, anyNumber, within(0, 1), (script, name, value, share) => {
        const isSpoilt = (seed: number) => Math.abs(noise(seed)) < share ** 4;
        expectSound(
          changeLandmarks(trackOf(script), (_, index, { tMs }) =>
            isSpoilt(tMs + index) ? { [name]: value } : {},
          ),
        );
      }),
      RUNS,
    );
  });
});
