import type { Page } from "@playwright/test";
import { API, type ReportTarget } from "@sidejudge/core";

import type { TestServer } from "../server";
import { card, ownRank } from "./community";
import { button, choose, confirmWith } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

async function reportAsStranger(server: TestServer, targetType: ReportTarget, targetId: string) {
  const stranger = await server.athlete();
  await stranger.call(API.report, { body: { targetType, targetId, reason: "Spam" } });
}

async function confirmRuling(page: Page, label: string) {
  await button(page, new RegExp(`^${label}`)).click();
  await confirmWith(page, label);
}

test("a third report hides a lift until a moderator restores it", async ({
  page,
  server,
  watchdog,
}) => {
  const lifter = await server.athlete({ displayName: "Doubted Lifter" });
  const reporter = await server.athlete();
  const { id } = await server.scoredLift(lifter);
  // The reporter's screen may read the lift again just as it is hidden.
  watchdog.allow(new RegExp(`status of 404.*${id}`));
  await reportAsStranger(server, "lift", id);
  await reportAsStranger(server, "lift", id);

  // Someone else's result opens as the lift itself.
  await openAs(page, reporter, `lifts/${id}/result`);
  await button(page, "Report lift").click();
  await button(page, "Send report").click();
  await expect(page.getByRole("alert")).toHaveText("A reason is needed.");
  await choose(page, "False weight");
  await button(page, "Send report").click();
  await expect(page.getByText("A moderator will review it.")).toBeVisible();
  await expect(button(page, "Moderate lift")).toBeHidden();

  await openAs(page, lifter, `lifts/${id}`);
  await expect(page.getByText("This lift is hidden")).toBeVisible();

  await openAs(page, await server.moderator(), "profile");
  await button(page, "Moderation Queue").click();
  await expect(card(page, "Lift by Doubted Lifter")).toContainText(
    /3 reports.*Hidden.*False weight/,
  );
  await expectAccessible(page);
  await button(page, "Decide").click();
  await button(page, /^Restore lift/).click();
  await expect(page.getByText("No reports are waiting for review.")).toBeVisible();
  expect((await reporter.call(API.getLift, { params: { id } })).hidden).toBe(false);
});

test("a moderator hides a reported comment and dismisses a report on a lift", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  const heckler = await server.athlete({ displayName: "Heckler" });
  const params = { id: (await server.scoredLift(lifter)).id };
  const comment = await heckler.call(API.addComment, {
    params,
    body: { body: "Buy my programme" },
  });
  await reportAsStranger(server, "comment", comment.id);
  await reportAsStranger(server, "lift", params.id);

  await openAs(page, await server.moderator(), "moderation");
  await button(card(page, "Comment by Heckler"), "Decide").click();
  await confirmRuling(page, "Hide comment");
  await expect(page.getByRole("article")).toHaveCount(1);
  await button(card(page, "Lift by"), "Decide").click();
  await button(page, /^Dismiss reports/).click();
  await expect(page.getByText("No reports are waiting for review.")).toBeVisible();

  await choose(page, "Hidden");
  await expect(page.getByRole("article")).toContainText("Buy my programme");
  expect((await lifter.call(API.listComments, { params })).items).toEqual([]);
  expect(await lifter.call(API.getLift, { params })).toMatchObject({
    hidden: false,
    verifiedRevoked: false,
  });
});

test("the moderator menu revokes a badge, and the owner's open screens follow", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  const moderator = await server.moderator();
  const heavier = await server.scoredLift(lifter, { weightKg: 220 });
  const lighter = await server.scoredLift(lifter, { weightKg: 200 });

  await openAs(page, moderator, `lifts/${heavier.id}`);
  await button(page, "Moderate lift").click();
  await confirmRuling(page, "Revoke badge");
  await expect(page.getByText("and revoked its badge")).toBeVisible();

  const socket = page.waitForEvent("websocket");
  await openAs(page, lifter, "leaderboard");
  await socket;
  await ownRank(page).click();
  await expect(page.getByRole("heading", { name: "Squat 200 kg" })).toBeVisible();
  await moderator.call(API.moderate, {
    body: { targetType: "lift", targetId: lighter.id, action: "revoke" },
  });

  await expect(page.getByRole("group", { name: "Verdict" })).toContainText("Badge revoked");
  await expect(page.getByRole("img", { name: "Verified" })).toHaveCount(0);
  await button(page, "Back").click();
  await expect(page.getByText("No one is ranked yet")).toBeVisible();
});
