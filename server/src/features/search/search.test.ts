import { API } from "@sidejudge/core";
import { expect, it } from "vitest";

import { everyPage } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();
const viewer = await server.athlete({ displayName: "The Viewer" });

const NAMES = [
  "Zoë Müller",
  "IronAnna",
  "big_squatter",
  "Дмитрий Иванов",
  "山田太郎",
  "💪💪💪",
  "100% Raw",
];
for (const displayName of NAMES) await server.athlete({ displayName });
await viewer.call(API.createGym, { body: { name: "Gold's Gym", town: "Venice", country: "US" } });

async function namesFor(q: string) {
  const hits = await everyPage(viewer, API.search, { query: { q } });
  return hits.map((hit) => (hit.type === "gym" ? hit.name : hit.displayName));
}

it.each([
  ["case, accents and spaces", "  ZOE   muller", "Zoë Müller"],
  ["the start of a later word", "mü", "Zoë Müller"],
  ["a wrong letter", "nuller", "Zoë Müller"],
  ["a missing letter", "muler", "Zoë Müller"],
  ["an extra letter", "mueller", "Zoë Müller"],
  ["swapped letters", "zoe mulelr", "Zoë Müller"],
  ["a word inside a handle", "an", "IronAnna"],
  ["a space that the name lacks", "iron anna", "IronAnna"],
  ["a space for an underscore", "big sq", "big_squatter"],
  ["the middle of a word", "atte", "big_squatter"],
  ["a slip in Cyrillic", "ивонов", "Дмитрий Иванов"],
  ["a given name in Japanese", "太郎", "山田太郎"],
  ["an emoji", "💪", "💪💪💪"],
  ["a gym without its apostrophe", "golds", "Gold's Gym"],
])("forgives %s", async (_, q, name) => {
  expect(await namesFor(q)).toEqual([name]);
});

it.each(["%", "_", "\\", "'", '"{,}', "nobody"])("finds no one for %s", async (q) => {
  expect(await namesFor(q)).toEqual([]);
});

it("follows a change of name", async () => {
  const athlete = await server.athlete({ displayName: "Before" });
  await athlete.call(API.updateMe, { body: { displayName: "Afterwards" } });
  expect([await namesFor("before"), await namesFor("afterw")]).toEqual([[], ["Afterwards"]]);
});

it("puts the exact name first, and a gym among the first of many athletes", async () => {
  for (let count = 0; count < 22; count++)
    await server.athlete({ displayName: `No${count} Titan` });
  await server.athlete({ displayName: "Titan" });
  await viewer.call(API.createGym, {
    body: { name: "Titan Barbell", town: "Oslo", country: "NO" },
  });
  const names = await namesFor("titan");
  expect(names.slice(0, 2)).toEqual(["Titan", "Titan Barbell"]);
  expect([names.length, new Set(names).size]).toEqual([24, 24]);
});
