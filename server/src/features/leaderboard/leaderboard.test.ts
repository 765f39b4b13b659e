import { API, dotsPoints, TOTAL_DISCIPLINES } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import type { Member } from "../../../../test/server";
import { everyPage, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";

// Each test lifts in a country of its own.
const server = await serverForFile();

function boardOf(viewer: Member, filter: Record<string, string | boolean | undefined> = {}) {
  return viewer.call(API.getLeaderboard, { query: { country: viewer.user.country, ...filter } });
}

it("leaves a lift without the badge off the board until verified only is switched off", async () => {
  const owner = await server.athlete({ country: "AT" });
  await server.scoredLift(owner, { score: 65 });
  expect(await boardOf(owner)).toEqual({ items: [], nextCursor: null, own: null });
  const { items } = await boardOf(owner, { verifiedOnly: false });
  expect(items).toMatchObject([{ rank: 1, verified: false, dots: 135.02 }]);
});

it("ranks each athlete once, by their best DOTS under the filter", async () => {
  const owner = await server.athlete({ country: "BE" });
  await server.scoredLift(owner, { weightKg: 200, bodyweightKg: 83, reps: 3 });
  await server.scoredLift(owner, { weightKg: 190, bodyweightKg: 83.01 });
  await server.scoredLift(owner, { weightKg: 210, bodyweightKg: 130 });
  expect((await boardOf(owner)).items).toMatchObject([{ weightKg: 200, lifts: [{ reps: 3 }] }]);
  expect((await boardOf(owner, { class: "93" })).items).toMatchObject([{ weightKg: 190 }]);
  expect((await boardOf(owner, { class: "120+", sex: "male" })).own?.weightKg).toBe(210);
  expect((await boardOf(owner, { class: "93", sex: "female" })).items).toEqual([]);
});

it("gives ties to the first to arrive, with true ranks on every page", async () => {
  const tied: Member[] = [];
  for (let count = 0; count < 23; count++) {
    tied.push(await server.athlete({ country: "CH" }));
    await server.scoredLift(tied[count]!);
  }
  const last = tied[22]!;
  const rows = await everyPage(last, API.getLeaderboard, { query: { country: "CH" } });
  expect(rows.map((row) => [row.rank, row.athlete.id])).toEqual(
    tied.map((athlete, index) => [index + 1, athlete.id]),
  );

  const { nextCursor, own } = await boardOf(last);
  expect(own?.rank).toBe(23);
  await server.scoredLift(await server.athlete({ country: "CH" }), { weightKg: 300 });
  const { items } = await boardOf(last, { cursor: nextCursor! });
  expect(items.map((row) => row.rank)).toEqual([22, 23, 24]);
});

it("leaves out a blocked athlete's row and keeps the ranks", async () => {
  const [first, second] = [
    await server.athlete({ country: "DK" }),
    await server.athlete({ country: "DK" }),
  ];
  await server.scoredLift(first, { weightKg: 220 });
  await server.scoredLift(second);
  await first.call(API.block, on(second));
  expect((await boardOf(second)).items).toMatchObject([{ rank: 2, athlete: { id: second.id } }]);
  expect((await boardOf(first)).items).toMatchObject([{ rank: 1, athlete: { id: first.id } }]);
});

it("does not take the town of Malé for the male category", async () => {
  await server.scoredLift(await server.athlete({ country: "MV" }), { weightKg: 250 });
  const local = await server.athlete({ country: "MV", town: "Malé" });
  await server.scoredLift(local);
  expect((await boardOf(local, { country: undefined, town: "male" })).own?.rank).toBe(1);
});

describe("the total", () => {
  const TOTAL = { discipline: "total" };

  it("sums three verified lifts at the heaviest of their bodyweights", async () => {
    const owner = await server.athlete({ country: "EE" });
    await server.scoredLift(owner, { discipline: "deadlift", weightKg: 250, bodyweightKg: 82 });
    await server.scoredLift(owner, { discipline: "squat", weightKg: 200, bodyweightKg: 84 });
    await server.scoredLift(owner, { discipline: "bench", weightKg: 160, score: 50 });
    await server.scoredLift(owner, { discipline: "bench", weightKg: 100, sex: "female" });
    expect((await boardOf(owner, { ...TOTAL, verifiedOnly: false })).own).toBeNull();

    await server.scoredLift(owner, { discipline: "bench", weightKg: 140 });
    expect((await boardOf(owner, { ...TOTAL, verifiedOnly: false })).own).toMatchObject({
      weightKg: 590,
      bodyweightKg: 84,
      weightClass: "93",
      dots: dotsPoints("male", 84, 590),
      lifts: [{ weightKg: 200 }, { weightKg: 140 }, { weightKg: 250 }],
    });
  });

  it("stays on a class's board after its athlete has moved up", async () => {
    const owner = await server.athlete({ country: "FI" });
    for (const discipline of TOTAL_DISCIPLINES) {
      await server.scoredLift(owner, { discipline, weightKg: 150, bodyweightKg: 83 });
      await server.scoredLift(owner, { discipline, weightKg: 200, bodyweightKg: 93 });
    }
    expect((await boardOf(owner, TOTAL)).own?.weightKg).toBe(600);
    expect((await boardOf(owner, { ...TOTAL, class: "83" })).own?.weightKg).toBe(450);
  });
});
