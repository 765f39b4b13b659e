import { API } from "@sidejudge/core";
import { expect, it } from "vitest";

import type { Member } from "../../../../test/server";
import { everyPage, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

/** A fan follows the owner, then reacts to and comments on a new lift of theirs. */
async function admire(owner: Member) {
  const [lift, fan] = [await server.scoredLift(owner), await server.athlete()];
  await fan.call(API.follow, on(owner));
  await fan.call(API.react, { params: { id: lift.id, kind: "fire" } });
  const comment = await fan.call(API.addComment, { ...on(lift), body: { body: "Deep!" } });
  return { lift, fan, comment };
}

async function typesFor(owner: Member) {
  return (await everyPage(owner, API.listNotifications)).map((notice) => notice.type);
}

it("lists all five types, and sends each to its owner's socket alone", async () => {
  const [owner, moderator] = [await server.athlete(), await server.moderator()];
  const [socket, bystander] = [await owner.openSocket(), await moderator.openSocket()];
  const { lift, fan } = await admire(owner);
  await moderator.call(API.moderate, {
    body: { targetType: "lift", targetId: lift.id, action: "revoke" },
  });

  const listed = (await everyPage(owner, API.listNotifications)).reverse();
  expect(listed).toMatchObject([
    { type: "analysis", refId: lift.id, actor: null, lift: { formScore: 82 } },
    { type: "follow", refId: fan.id, actor: { id: fan.id }, lift: null },
    { type: "reaction", refId: lift.id, reaction: "fire" },
    { type: "comment", refId: lift.id, commentBody: "Deep!" },
    { type: "verification", refId: lift.id, lift: { verifiedRevoked: true } },
  ]);
  for (const { id } of listed)
    expect((await socket.next("notification.new")).notification.id).toBe(id);
  expect(await socket.next("analysis.done")).toMatchObject({ status: "scored", formScore: 82 });
  expect(await socket.next("verification.changed")).toMatchObject({
    liftId: lift.id,
    verifiedRevoked: true,
  });

  await fan.call(API.follow, on(moderator));
  expect([await bystander.next("notification.new")]).toEqual(bystander.events);
});

it("notifies once however often a follow or a reaction is toggled, and never of one's own act", async () => {
  const owner = await server.athlete();
  const { lift, fan } = await admire(owner);
  const reaction = { params: { id: lift.id, kind: "fire" } };
  for (const toggle of [API.unfollow, API.follow]) await fan.call(toggle, on(owner));
  for (const toggle of [API.unreact, API.react]) await fan.call(toggle, reaction);
  await owner.call(API.react, reaction);
  await owner.call(API.addComment, { ...on(lift), body: { body: "Thanks" } });
  expect(await typesFor(owner)).toEqual(["comment", "reaction", "follow", "analysis"]);
});

it("counts the unread of the types that alert, and marks only the caller's own", async () => {
  const owner = await server.athlete();
  const { fan } = await admire(owner);
  await owner.call(API.updateMe, { body: { alerts: { follow: false } } });
  const ids = [(await owner.call(API.listNotifications)).items[0]!.id];
  await fan.call(API.markRead, { body: { ids } });
  expect(await owner.call(API.countUnread)).toEqual({ unread: 3 });
  expect(await owner.call(API.markRead, { body: { ids: [] } })).toEqual({ unread: 3 });
  expect(await owner.call(API.markRead, { body: { ids } })).toEqual({ unread: 2 });
  expect(await owner.call(API.markRead, { body: {} })).toEqual({ unread: 0 });
});

it("withdraws what is about a hidden comment, a blocked athlete or a deleted lift", async () => {
  const [owner, moderator] = [await server.athlete(), await server.moderator()];
  const { lift, fan, comment } = await admire(owner);
  await moderator.call(API.moderate, {
    body: { targetType: "comment", targetId: comment.id, action: "hide" },
  });
  expect(await typesFor(owner)).toEqual(["reaction", "follow", "analysis"]);
  await owner.call(API.block, on(fan));
  expect(await typesFor(owner)).toEqual(["analysis"]);
  expect(await owner.call(API.countUnread)).toEqual({ unread: 1 });
  await owner.call(API.deleteLift, on(lift));
  expect(await typesFor(owner)).toEqual([]);
});
