import { API, type ModerationAction, REPORT_TARGETS } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import type { Target } from "./repository";
import type { Member } from "../../../../test/server";
import { everyPage, on } from "../../../../test/server/pages";
import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();
const [moderator, bystander] = [await server.moderator(), await server.athlete()];
const [first, second, third] = [
  await server.athlete(),
  await server.athlete(),
  await server.athlete(),
];

function report(target: Target, ...reporters: Member[]) {
  const body = { ...target, reason: "Fake plates" };
  return Promise.all(reporters.map((reporter) => reporter.call(API.report, { body })));
}

function moderate(target: Target, action: ModerationAction) {
  return moderator.send(API.moderate, { body: { ...target, action } });
}

async function caseOf({ targetId }: Target, list = "open") {
  const cases = await everyPage(moderator, API.listModerationCases, { query: { list } });
  return cases.find((each) => each.targetId === targetId);
}

async function postedLift(weightKg = 200) {
  const owner = await server.athlete();
  const lift = await server.scoredLift(owner, { weightKg });
  return { owner, lift, target: { targetType: "lift", targetId: lift.id } as const };
}

describe.each(REPORT_TARGETS)("a reported %s", (targetType) => {
  async function postedItem() {
    const { owner, lift } = await postedLift();
    const comment = await owner.call(API.addComment, { ...on(lift), body: { body: "Easy" } });
    const target = { targetType, targetId: targetType === "lift" ? lift.id : comment.id };
    const seenBy = async (viewer: Member) =>
      targetType === "lift"
        ? await everyPage(viewer, API.listAthleteLifts, on(owner))
        : await everyPage(viewer, API.listComments, on(lift));
    return { owner, target, seenBy };
  }

  it("is hidden by three different people, and stays in its owner's sight", async () => {
    const { owner, target, seenBy } = await postedItem();
    expect((await owner.send(API.report, { body: { ...target, reason: "Mine" } })).status).toBe(
      422,
    );
    await report(target, first, first, first);
    expect(await seenBy(bystander)).toHaveLength(1);
    await report(target, second, third);
    expect(await seenBy(bystander)).toEqual([]);
    expect(await seenBy(owner)).toMatchObject([{ hidden: true }]);
    expect(await caseOf(target)).toMatchObject({
      [targetType]: { hidden: true },
      reports: [{}, {}, {}],
    });
  });

  it.each(["restore", "dismiss"] as const)(
    "cannot be hidden by the same people after %s",
    async (action) => {
      const { target, seenBy } = await postedItem();
      await report(target, first, second, third);
      await moderate(target, action);
      const again = await report(target, first, second, third);
      expect(again.map(({ status }) => status)).toEqual(["dismissed", "dismissed", "dismissed"]);
      expect(await seenBy(bystander)).toMatchObject([{ hidden: false }]);
      expect(await caseOf(target)).toBeUndefined();
    },
  );

  it("stays hidden once a moderator hides it, even one whom its owner has blocked", async () => {
    const { owner, target, seenBy } = await postedItem();
    await owner.call(API.block, on(moderator));
    await report(target, first);
    await moderate(target, "hide");
    await moderate(target, "dismiss");
    expect(await seenBy(bystander)).toEqual([]);
    expect(await caseOf(target)).toBeUndefined();
    expect(await caseOf(target, "hidden")).toMatchObject({ reports: [{ status: "actioned" }] });
    await moderate(target, "restore");
    expect(await seenBy(bystander)).toHaveLength(1);
  });
});

it("takes a revoked lift off the verified board, and no correction puts it back", async () => {
  const { owner, lift, target } = await postedLift();
  await moderate(target, "revoke");
  await owner.call(API.updateLift, { ...on(lift), body: { weightKg: 150 } });
  expect((await owner.call(API.getLeaderboard)).own).toBeNull();
  const { own } = await owner.call(API.getLeaderboard, { query: { verifiedOnly: false } });
  expect(own).toMatchObject({ weightKg: 150, verified: false });
});

it("has no badge to revoke on an unverified lift, and leaves its reports open", async () => {
  const lift = await server.scoredLift(bystander, { score: 40 });
  const target = { targetType: "lift", targetId: lift.id } as const;
  await report(target, first);
  expect((await moderate(target, "revoke")).error?.message).toBe(
    "That lift has no badge to revoke.",
  );
  expect(await caseOf(target)).toBeDefined();
});

it("shows a moderator a private lift only while it is reported", async () => {
  const { owner, lift, target } = await postedLift();
  await report(target, first);
  await owner.call(API.updateLift, { ...on(lift), body: { visibility: "private" } });
  expect((await moderator.send(API.getLift, on(lift))).status).toBe(200);
  await moderate(target, "dismiss");
  expect((await moderator.send(API.getLift, on(lift))).status).toBe(404);
});

it("reports a superhuman public lift itself, until the weight is corrected", async () => {
  const { owner, lift, target } = await postedLift(600);
  await report(target, first, second);
  const reason = "405.05 DOTS is beyond what anyone has lifted.";
  expect(await caseOf(target)).toMatchObject({
    lift: { hidden: false },
    reports: [{ reporter: null, reason }, {}, {}],
  });
  await owner.call(API.updateLift, { ...on(lift), body: { weightKg: 60 } });
  expect((await caseOf(target))?.reports).toHaveLength(2);
});

it("pages both lists, with the longest wait first among open cases", async () => {
  const { owner, lift } = await postedLift();
  const reporter = await server.athlete();
  const targets: Target[] = [];
  for (let count = 0; count < 22; count++) {
    const { id } = await owner.call(API.addComment, { ...on(lift), body: { body: "Spam" } });
    targets.push({ targetType: "comment", targetId: id });
    await report(targets[count]!, reporter);
  }
  expect((await everyPage(moderator, API.listModerationCases)).slice(-22)).toMatchObject(targets);
  for (const target of targets) await moderate(target, "hide");
  const hidden = await everyPage(moderator, API.listModerationCases, { query: { list: "hidden" } });
  expect(hidden.slice(0, 22)).toMatchObject(targets.reverse());
});
