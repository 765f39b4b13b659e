import { API } from "@sidejudge/core";
import { inArray } from "drizzle-orm";
import { expect, it } from "vitest";

import type { Member } from "../../../../test/server";
import { everyPage, idsOf, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";
import { lifts } from "../../db/schema/lifts";

const server = await serverForFile();

async function feedOf(viewer: Member, query: Record<string, string> = {}) {
  return idsOf(await everyPage(viewer, API.getFeed, { query }));
}

it("shows a follower posted lifts, and Discover only public ones", async () => {
  const [viewer, owner] = [await server.athlete(), await server.athlete()];
  const open = await server.scoredLift(owner);
  const forFollowers = await server.scoredLift(owner, { visibility: "followers" });
  await server.scoredLift(owner, { visibility: "private" });
  expect(await feedOf(viewer)).toEqual([]);

  await viewer.call(API.follow, on(owner));
  expect(await feedOf(viewer)).toEqual([forFollowers.id, open.id]);
  expect(await feedOf(viewer, { scope: "discover" })).toEqual([open.id]);
  expect(await feedOf(owner, { scope: "discover" })).toEqual([open.id]);
});

it("orders by when a lift was first posted", async () => {
  const owner = await server.athlete({ country: "NO" });
  const postedLate = await server.scoredLift(owner, { visibility: "private" });
  const postedTwice = await server.scoredLift(owner);
  await owner.call(API.updateLift, { ...on(postedLate), body: { visibility: "public" } });
  for (const visibility of ["private", "public"]) {
    await owner.call(API.updateLift, { ...on(postedTwice), body: { visibility } });
  }
  const feed = await feedOf(owner, { scope: "discover", country: "no" });
  expect(feed).toEqual([postedLate.id, postedTwice.id]);
});

it.each(["followed", "discover"])("filters %s by where a lift was recorded", async (scope) => {
  const [viewer, owner] = [await server.athlete(), await server.athlete({ town: "Bern" })];
  await viewer.call(API.follow, on(owner));
  const town = `São Paulo ${scope}`;
  const abroad = await server.scoredLift(owner, { country: "BR", town });
  const namesake = await server.scoredLift(owner, { country: "PT", town });
  await server.scoredLift(owner);

  const typed = ` sao  PAULO ${scope}`;
  expect(await feedOf(viewer, { scope, town: typed })).toEqual([namesake.id, abroad.id]);
  expect(await feedOf(viewer, { scope, town: typed, country: "BR" })).toEqual([abroad.id]);
});

it("pages through lifts of one instant without a gap or a repeat", async () => {
  const viewer = await server.athlete();
  const posted: string[] = [];
  for (const count of [23, 2]) {
    const owner = await server.athlete({ country: "IS" });
    await viewer.call(API.follow, on(owner));
    for (let made = 0; made < count; made++) posted.push((await server.scoredLift(owner)).id);
  }
  await server.ctx.db.update(lifts).set({ postedAt: new Date() }).where(inArray(lifts.id, posted));

  const newestFirst = posted.toSorted().reverse();
  expect(await feedOf(viewer)).toEqual(newestFirst);
  expect(await feedOf(viewer, { scope: "discover", country: "IS" })).toEqual(newestFirst);
});
