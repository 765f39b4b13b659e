import { VIDEO_CONDITIONS } from "@sidejudge/core";
import { judgeLift, withConditions } from "@sidejudge/judge";
import { describe, expect, it } from "vitest";

import { badgeObstacles } from "./badgeObstacles";
import { disagreements } from "./disagreements";
import { verdictLights } from "./verdictLights";
import { lifterTrack } from "../../../../test/lifter";

function squats(...depthsCm: number[]) {
  const reps = depthsCm.map((depthCm) => ({ depthCm }));
  return judgeLift(lifterTrack({ discipline: "squat", reps }), { discipline: "squat" });
}

const clean = squats(10, 10);
const oneHigh = squats(10, -10);

describe("verdictLights", () => {
  const checked = (met: boolean) =>
    withConditions(
      clean,
      VIDEO_CONDITIONS.map((id) => ({ id, met, detail: "" })),
    );

  it("shows the set's worst rep, and leaves the video's light to the server", () => {
    expect(verdictLights(oneHigh)).toEqual({ depth: "fail", lockout: "pass", video: null });
    expect(verdictLights(checked(true))).toEqual({ depth: "pass", lockout: "pass", video: "pass" });
    expect(verdictLights(checked(false)).video).toBe("fail");
  });

  it("lights nothing where there was no rep", () => {
    expect(verdictLights({ ...checked(false), reps: [] })).toEqual({
      depth: null,
      lockout: null,
      video: null,
    });
  });
});

describe("badgeObstacles", () => {
  it("gives each unmet condition as a sentence that stands alone", () => {
    const cut = { id: "uncut", met: false, detail: "The video has a cut at 4.9 s." } as const;
    expect(badgeObstacles(withConditions(clean, [cut]))).toEqual([cut.detail]);
    expect(badgeObstacles(oneHigh)).toContain("Depth missed at rep 2.");
  });

  it("gives none for a clean set, or for a video without a rep", () => {
    expect(badgeObstacles(clean)).toEqual([]);
    expect(badgeObstacles({ ...oneHigh, reps: [] })).toEqual([]);
  });
});

describe("disagreements", () => {
  const scoring = (score: number, verdict = clean) => ({ ...verdict, score });

  it("names each call that the server overturned", () => {
    expect(disagreements(scoring(95), scoring(60, oneHigh))).toEqual([
      "Depth on rep 2: failed.",
      "The score is 60, not 95.",
    ]);
  });

  it("names another count, whose reps cannot be paired", () => {
    expect(disagreements(scoring(90), scoring(90, squats(10)))).toEqual([
      "It counted 1 rep, not 2.",
    ]);
  });

  it("lets a few points go, unless they decide the badge", () => {
    expect(disagreements(scoring(92), scoring(89))).toEqual([]);
    expect(disagreements(scoring(71), scoring(69))).toEqual(["The score is 69, not 71."]);
  });
});
