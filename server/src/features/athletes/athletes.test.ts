import { API } from "@sidejudge/core";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { everyPage, idsOf, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";
import { follows } from "../../db/schema/social";

const server = await serverForFile();

it("builds a profile's bests and count from what the viewer may see", async () => {
  const [owner, follower, stranger] = [
    await server.athlete(),
    await server.athlete(),
    await server.athlete(),
  ];
  await follower.call(API.follow, on(owner));
  await server.scoredLift(owner, { weightKg: 100, discipline: "bench" });
  await server.scoredLift(owner, { weightKg: 180 });
  await server.scoredLift(owner, { weightKg: 190, visibility: "followers" });
  await server.scoredLift(owner, { weightKg: 200, visibility: "private" });

  const seen = await Promise.all(
    [stranger, follower, owner].map((viewer) => viewer.call(API.getAthlete, on(owner))),
  );
  expect(seen).toMatchObject([
    { liftCount: 2, followed: false, bests: [{ weightKg: 180 }, { weightKg: 100 }] },
    { liftCount: 3, followed: true, bests: [{ weightKg: 190 }, { weightKg: 100 }] },
    { liftCount: 4, followerCount: 1, bests: [{ weightKg: 200 }, { weightKg: 100 }] },
  ]);
});

it("refuses to follow or block oneself", async () => {
  const athlete = await server.athlete();
  expect((await athlete.send(API.follow, on(athlete))).error?.message).toBe(
    "You cannot follow yourself.",
  );
  expect((await athlete.send(API.block, on(athlete))).status).toBe(422);
});

it("counts and lists the same followers, also across pages of one instant", async () => {
  const star = await server.athlete();
  const fans = await Promise.all(Array.from({ length: 24 }, () => server.athlete()));
  for (const fan of fans) await fan.call(API.follow, on(star));
  await server.ctx.db.update(follows).set({ createdAt: new Date() });
  const [leaver, blocker, quitter, ...staying] = fans;
  const viewer = await server.athlete();
  await leaver!.call(API.deleteAccount);
  await blocker!.call(API.block, on(viewer));
  await quitter!.call(API.unfollow, on(star));

  const listed = await everyPage(viewer, API.listFollowers, on(star));
  expect(idsOf(listed)).toEqual(idsOf(staying).sort().reverse());
  expect((await viewer.call(API.getAthlete, on(star))).followerCount).toBe(21);
  expect(idsOf(await everyPage(viewer, API.listFollowing, on(staying[0]!)))).toEqual([star.id]);
});

it("ends both follows at a block, and does not bring them back", async () => {
  const [one, other] = [await server.athlete(), await server.athlete()];
  await one.call(API.follow, on(other));
  await Promise.all([other.send(API.follow, on(one)), one.call(API.block, on(other))]);
  expect(idsOf(await everyPage(one, API.listBlocked))).toEqual([other.id]);
  expect(await everyPage(other, API.listBlocked)).toEqual([]);
  expect((await one.send(API.getAthlete, on(other))).status).toBe(404);

  await other.call(API.unblock, on(one));
  expect((await other.send(API.getAthlete, on(one))).status).toBe(404);
  await one.call(API.unblock, on(other));
  const profile = await other.call(API.getAthlete, on(one));
  expect(profile).toMatchObject({ followerCount: 0, followingCount: 0 });
});

it("refuses a follow past the 5,000th", async () => {
  const [fan, last, extra] = [
    await server.athlete(),
    await server.athlete(),
    await server.athlete(),
  ];
  await server.ctx.db.execute(sql`
    with crowd as (insert into users (email) select generate_series(1, 4999) returning id)
    insert into follows (follower_id, followee_id) select ${fan.id}, id from crowd`);
  await fan.call(API.follow, on(last));
  await fan.call(API.follow, on(last));
  const { error } = await fan.send(API.follow, on(extra));
  expect(error?.message).toBe("You can follow at most 5000 athletes.");
  expect((await fan.call(API.getAthlete, on(fan))).followingCount).toBe(5000);
});
