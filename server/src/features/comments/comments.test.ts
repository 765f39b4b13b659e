import { randomUUID } from "node:crypto";

import { API } from "@sidejudge/core";
import { expect, it } from "vitest";

import { everyPage, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";
import { RATES } from "../../services/limiter";

const server = await serverForFile();
const owner = await server.athlete();

it("takes 500 characters, emoji among them, and refuses 501 or none", async () => {
  const [lift, fan] = [await server.scoredLift(owner), await server.athlete()];
  const post = (body: string) => fan.send(API.addComment, { ...on(lift), body: { body } });
  expect((await post("💪".repeat(500))).status).toBe(200);
  expect((await post("a".repeat(501))).error?.message).toBe(
    "A comment can be at most 500 characters.",
  );
  expect((await post(" \n ")).status).toBe(422);
  expect((await owner.call(API.getLift, on(lift))).commentCount).toBe(1);
});

it("stores a comment that is sent twice once, and as it was written", async () => {
  const [lift, fan] = [await server.scoredLift(owner), await server.athlete()];
  const request = {
    ...on(lift),
    body: { id: randomUUID(), body: `<b>'); drop table lifts; --\n$1` },
  };
  await Promise.all([fan.call(API.addComment, request), fan.call(API.addComment, request)]);
  expect((await owner.send(API.addComment, request)).status).toBe(409);
  expect(await everyPage(owner, API.listComments, on(lift))).toMatchObject([request.body]);

  await fan.call(API.deleteComment, on(request.body));
  expect(await everyPage(owner, API.listComments, on(lift))).toEqual([]);
});

it("lists comments newest first, up to the rate at which they may be written", async () => {
  const [lift, fan] = [await server.scoredLift(owner), await server.athlete()];
  const bodies = Array.from({ length: 30 }, (_, index) => `Comment ${index}`);
  for (const body of bodies) await fan.call(API.addComment, { ...on(lift), body: { body } });
  for (let used = bodies.length; used < RATES.comment.points; used++) {
    await server.ctx.limiter.consume("comment", fan.id);
  }
  expect((await fan.send(API.addComment, { ...on(lift), body: { body: "More" } })).status).toBe(
    429,
  );
  const listed = await everyPage(owner, API.listComments, on(lift));
  expect(listed.map((comment) => comment.body)).toEqual(bodies.reverse());
});

it("keeps one reaction of each kind a person, the owner too", async () => {
  const [lift, fan] = [await server.scoredLift(owner), await server.athlete()];
  for (const kind of ["clap", "clap", "fire", "flex"]) {
    await fan.call(API.react, { params: { id: lift.id, kind } });
  }
  await fan.call(API.unreact, { params: { id: lift.id, kind: "flex" } });
  await owner.call(API.react, { params: { id: lift.id, kind: "clap" } });
  expect(await fan.call(API.getLift, on(lift))).toMatchObject({
    reactionCounts: { clap: 2, fire: 1, flex: 0 },
    ownReactions: ["clap", "fire"],
  });
});

it("drops the comments and reactions of blocked and deleted athletes from lists and counts", async () => {
  const lift = await server.scoredLift(owner);
  const [viewer, blocker, leaver] = [
    await server.athlete(),
    await server.athlete(),
    await server.athlete(),
  ];
  for (const fan of [viewer, blocker, leaver]) {
    await fan.call(API.addComment, { ...on(lift), body: { body: "Strong" } });
    await fan.call(API.react, { params: { id: lift.id, kind: "fire" } });
  }
  await blocker.call(API.block, on(viewer));
  await leaver.call(API.deleteAccount);

  expect(await everyPage(viewer, API.listComments, on(lift))).toMatchObject([
    { userId: viewer.id },
  ]);
  expect(await viewer.call(API.getLift, on(lift))).toMatchObject({
    commentCount: 1,
    reactionCounts: { fire: 1 },
  });
  expect(await owner.call(API.getLift, on(lift))).toMatchObject({
    commentCount: 2,
    reactionCounts: { fire: 2 },
  });
});

it("either takes or refuses what arrives while the lift is being deleted", async () => {
  const fan = await server.athlete();
  for (let round = 0; round < 5; round++) {
    const lift = await server.scoredLift(owner);
    const answers = await Promise.all([
      fan.send(API.addComment, { ...on(lift), body: { body: "Just in time" } }),
      fan.send(API.report, { body: { targetType: "lift", targetId: lift.id, reason: "Spam" } }),
      owner.send(API.deleteLift, on(lift)),
      owner.send(API.deleteLift, on(lift)),
      fan.send(API.react, { params: { id: lift.id, kind: "clap" } }),
    ]);
    for (const { status } of answers) expect([200, 204, 404]).toContain(status);
    expect((await owner.send(API.getLift, on(lift))).status).toBe(404);
  }
});
