import { API } from "@sidejudge/core";
import { parse } from "csv-parse/sync";
import { expect, it } from "vitest";

import { newLift } from "../../../../test/server";
import { on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

it("exports all that an account owns as JSON, over more than a page", async () => {
  const [owner, friend, foe] = [
    await server.athlete(),
    await server.athlete(),
    await server.athlete(),
  ];
  for (let count = 0; count < 21; count++) await owner.call(API.createLift, { body: newLift() });
  const scored = await server.scoredLift(owner, { visibility: "private" });
  const friends = await server.scoredLift(friend);
  await owner.call(API.follow, on(friend));
  await friend.call(API.follow, on(owner));
  await owner.call(API.block, on(foe));
  await owner.call(API.react, { params: { id: friends.id, kind: "flex" } });
  await owner.call(API.addComment, { ...on(friends), body: { body: 'A "big"\nlift' } });
  await owner.call(API.report, {
    body: { targetType: "lift", targetId: friends.id, reason: "High" },
  });

  const { text, headers } = await owner.send(API.exportAccount);
  const { lifts, ...rest } = JSON.parse(text);
  expect(lifts).toHaveLength(22);
  expect(lifts[0].verdict).toEqual(scored.verdict);
  expect(rest).toMatchObject({
    account: owner.user,
    comments: [{ body: 'A "big"\nlift' }],
    reactions: [{ liftId: friends.id, kinds: ["flex"] }],
    following: [{ id: friend.id }],
    followers: [{ id: friend.id }],
    blocked: [{ id: foe.id }],
    reports: [{ reason: "High" }],
    notifications: [{ type: "follow" }, { type: "analysis" }],
  });
  expect(text).not.toContain(friend.user.email);
  expect(headers.get("Content-Disposition")).toContain("attachment");
});

it("exports an account that has not finished onboarding", async () => {
  const newcomer = await server.newcomer();
  expect((await newcomer.send(API.exportAccount)).body).toMatchObject({ lifts: [], followers: [] });
  expect((await newcomer.send(API.exportLifts)).text).toMatch(/^id,recordedAt,.*,caption\r\n$/);
});

it("writes lifts as CSV in which text stays text", async () => {
  const owner = await server.athlete({ town: "@Zürich" });
  const captions = ['=HYPERLINK("x")', "+1", "-5 kg", 'a, "b";=1\nc'];
  for (const caption of captions) await server.scoredLift(owner, { caption, weightKg: 102.5 });

  const { text } = await owner.send(API.exportLifts);
  const rows = parse<Record<string, string>>(text, { columns: true }).reverse();
  expect(rows.map((row) => row.caption)).toEqual([
    `'=HYPERLINK("x")`,
    "'+1",
    "'-5 kg",
    captions[3],
  ]);
  expect(rows[0]).toMatchObject({
    town: "'@Zürich",
    weightKg: "102.5",
    verified: "true",
    gymName: "",
  });
});
