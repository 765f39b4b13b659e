import { API, type Deduction } from "@sidejudge/core";
import { DateTime } from "luxon";
import { expect, it } from "vitest";

import { mostFrequentFault } from "./frequent-fault";
import { newLift } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";
import { editLift } from "../lifts/repository";

const server = await serverForFile();

function deduction(fault: string, points = 5): Deduction {
  return { fault, title: fault, cue: `Mend ${fault}.`, points, repIndices: [0] };
}

it("lists one record for each discipline and rep count, private ones too", async () => {
  const owner = await server.athlete();
  await server.scoredLift(owner, { discipline: "bench", weightKg: 120 });
  await server.scoredLift(owner, { weightKg: 170, reps: 5 });
  await server.scoredLift(owner, { weightKg: 200 });
  await server.scoredLift(owner, { weightKg: 205, visibility: "private", score: 40 });
  await owner.call(API.createLift, { body: newLift({ weightKg: 300 }) });
  const { items } = await owner.call(API.listRecords);
  expect(items.map((record) => record.weightKg)).toEqual([205, 170, 120]);
});

it("gives a discipline's history oldest first, and the fault of its last weeks", async () => {
  const owner = await server.athlete();
  const faultsByWeeksAgo = { 1: ["knees"], 2: ["knees", "lean"], 3: [], 8: ["lean"], 9: ["lean"] };
  for (const [weeks, faults] of Object.entries(faultsByWeeksAgo)) {
    const recordedAt = DateTime.now()
      .minus({ weeks: Number(weeks) })
      .toISO();
    const { id } = await server.scoredLift(owner, { recordedAt, weightKg: 200 - Number(weeks) });
    await editLift(server.ctx.db, id, { deductions: faults.map((fault) => deduction(fault)) });
  }
  await server.scoredLift(owner, { discipline: "ohp" });

  const { points, frequentFault } = await owner.call(API.getProgress, {
    query: { discipline: "squat" },
  });
  expect(points.map((point) => point.weightKg)).toEqual([191, 192, 197, 198, 199]);
  expect(frequentFault).toMatchObject({ fault: "knees", cue: "Mend knees.", lifts: 2, outOf: 3 });
});

it("names the costlier of two equally frequent faults, and none for clean lifts", () => {
  expect(mostFrequentFault([[deduction("knees"), deduction("depth", 20)]])?.fault).toBe("depth");
  expect(mostFrequentFault([[], []])).toBeNull();
});
