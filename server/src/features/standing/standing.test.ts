import {
  API,
  type BoardFilter,
  type BoardRow,
  DISCIPLINES,
  type Lift,
  TOTAL_DISCIPLINES,
  VISIBILITIES,
} from "@sidejudge/core";
import fc from "fast-check";
import { expect, it } from "vitest";

import { countChanges } from "./counts";
import type { Member } from "../../../../test/server";
import { everyPage, idsOf, on } from "../../../../test/server/pages";
import { plainBoard, plainRecords } from "../../../../test/server/plain-standings";
import { serverForFile } from "../../../../test/server/suite";
import { boardCounts, boardEntries } from "../../db/schema/board";

const server = await serverForFile();
const moderator = await server.moderator();
const athletes = await Promise.all(Array.from({ length: 5 }, () => server.athlete()));
const gymIds = idsOf(
  await Promise.all(
    ["North", "South"].map((name) =>
      moderator.call(API.createGym, { body: { name, town: "Ulm", country: "DE" } }),
    ),
  ),
);

/** What the server should hold, in the order of arrival. */
let model: Lift[] = [];

/** Mostly the first, so that athletes meet on the same boards, tie and complete totals. */
function mostly<const T>(usual: T, ...others: T[]) {
  return fc.constantFrom(usual, usual, usual, usual, ...others);
}

const recipes = fc.record({
  discipline: fc.constantFrom(...DISCIPLINES, ...TOTAL_DISCIPLINES),
  weightKg: fc.constantFrom(100, 100.5, 150, 200),
  reps: mostly(1, 3),
  bodyweightKg: mostly(83, 82.5, 83.01, 125),
  sex: mostly("male", "female"),
  country: mostly("DE", "AT"),
  town: mostly("Ulm", "Linz", null),
  gymId: mostly(gymIds[0], gymIds[1], null),
  score: mostly(82, 65),
  visibility: mostly("public", ...VISIBILITIES),
});

const steps = fc.record({
  kind: mostly("post", "post", "post", "correct", "show", "delete", "hide", "restore", "revoke"),
  pick: fc.nat(9999),
  recipe: recipes,
});
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

async function take({ kind, pick, recipe }: Step) {
  const pool = kind === "restore" ? model.filter((lift) => lift.hidden) : model;
  const lift = pool[pick % pool.length];
  if (kind === "post" || !lift) {
    return void model.push(await server.scoredLift(athletes[pick % athletes.length]!, recipe));
  }
  const owner = athletes.find(({ id }) => id === lift.userId)!;
  if (kind === "delete") {
    await owner.call(API.deleteLift, on(lift));
    model = model.filter((other) => other !== lift);
  } else if (kind === "correct" || kind === "show") {
    const lower = { weightKg: Math.min(lift.weightKg, recipe.weightKg), reps: 1 };
    const body = kind === "correct" ? lower : { visibility: VISIBILITIES[pick % 3] };
    await owner.call(API.updateLift, { ...on(lift), body });
    Object.assign(lift, body);
  } else if (
    (lift.visibility === "public" || lift.hidden) &&
    (kind !== "revoke" || lift.verified)
  ) {
    await moderator.call(API.moderate, {
      body: { targetType: "lift", targetId: lift.id, action: kind },
    });
    Object.assign(
      lift,
      kind === "revoke" ? { verifiedRevoked: true } : { hidden: kind === "hide" },
    );
  }
}

/** Every combination of filters, with the values of one lift after another. */
function everyFilter(): BoardFilter[] {
  return Array.from({ length: 32 }, (_, chosen) => {
    const { discipline, sex, weightClass, country, town, gymId } = model[chosen % model.length]!;
    const facets = Object.entries({ sex, class: weightClass, country, town, gym: gymId });
    const filter = Object.fromEntries(facets.filter((_facet, bit) => chosen & (1 << bit)));
    return [
      { ...filter, discipline, verifiedOnly: true },
      { ...filter, discipline, verifiedOnly: false },
      { ...filter, discipline: "total" as const, verifiedOnly: chosen % 3 === 0 },
    ];
  }).flat();
}

function essentials({ rank, athlete, dots, lifts }: BoardRow) {
  return { rank, userId: athlete.id, dots, liftIds: idsOf(lifts) };
}

async function expectPlainBoard(viewer: Member, filter: BoardFilter) {
  const { items, own } = await viewer.call(API.getLeaderboard, { query: filter });
  const due = plainBoard(model, filter).map(({ userId, dots, liftIds }, index) => ({
    rank: index + 1,
    userId,
    dots,
    liftIds,
  }));
  expect({ filter, rows: items.map(essentials), own: own && essentials(own) }).toEqual({
    filter,
    rows: due,
    own: due.find((row) => row.userId === viewer.id) ?? null,
  });
}

async function expectPlainStandings() {
  for (const [index, filter] of everyFilter().entries()) {
    await expectPlainBoard(athletes[index % athletes.length]!, filter);
  }
  for (const athlete of athletes) {
    const records = await everyPage(athlete, API.listRecords);
    expect(idsOf(records).sort()).toEqual(idsOf(plainRecords(model, athlete.id)).sort());
  }
  const { db } = server.ctx;
  const counts = (await db.select().from(boardCounts)).filter((count) => count.athletes !== 0);
  expect(new Set(counts)).toEqual(new Set(countChanges([], await db.select().from(boardEntries))));
}

it.each([1, 2, 3])("equals a plain recomputation after random changes, round %d", async (seed) => {
  for (const step of fc.sample(steps, { seed, numRuns: 60, unbiased: true })) await take(step);
  await expectPlainStandings();
});

it("has compared totals of several athletes", () => {
  expect(plainBoard(model, { discipline: "total", verifiedOnly: true }).length).toBeGreaterThan(2);
});

it("equals it after corrections that all arrive at once", async () => {
  const corrections = fc.sample(recipes, { seed: 4, numRuns: 30, unbiased: true });
  await Promise.all(corrections.map((recipe, pick) => take({ kind: "correct", pick, recipe })));
  await expectPlainStandings();
});

it("equals it as soon as an account is deleted", async () => {
  const leaver = athletes.pop()!;
  await leaver.call(API.deleteAccount);
  model = model.filter((lift) => lift.userId !== leaver.id);
  await expectPlainStandings();
});
