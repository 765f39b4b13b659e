import type { Page } from "@playwright/test";
import { API, toKilograms } from "@sidejudge/core";

import { card, openCard, openTab, ownRank } from "./community";
import { button, choose, confirmWith } from "./controls";
import { expect, expectAccessible, holdAnswer, openAs, test } from "./support";

async function manage(page: Page, option: string) {
  await button(page, "Manage lift").click();
  await button(page, option).click();
}

async function correct(page: Page, field: "Weight" | "Reps", text: string) {
  await manage(page, "Correct weight or reps");
  await page.getByRole("textbox", { name: field }).fill(text);
  await button(page, "Save").click();
}

const records = (page: Page) =>
  page.getByRole("list", { name: "Personal records" }).getByRole("listitem");
const comments = (page: Page) => page.getByRole("list", { name: "Comments" }).getByRole("listitem");

test("acceptance check 10: a 501-character comment shows an error and is not sent", async ({
  page,
  server,
}) => {
  const { id } = await server.scoredLift(await server.athlete());
  const sent: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/comments"))
      sent.push(request.postDataJSON().body);
  });

  await openAs(page, await server.athlete(), `lifts/${id}`);
  const input = page.getByLabel("Add a comment");
  await input.fill("a".repeat(501));
  await button(page, "Send").click();
  await expect(page.getByRole("alert")).toHaveText("A comment can be at most 500 characters.");
  await expect(input).toHaveValue("a".repeat(501));

  const longest = "💪".repeat(500);
  await input.fill(longest);
  await button(page, "Send").click();
  await expect(comments(page)).toContainText([longest]);
  await expect(input).toHaveValue("");
  expect(sent).toEqual([longest]);
  await expectAccessible(page);
});

test("a comment survives leaving and a lost reply, counts on its card, and can be deleted", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/ERR_FAILED/);
  await server.scoredLift(await server.athlete());
  await openAs(page, await server.athlete(), "feed?scope=discover");
  await openCard(page, "Squat");
  await page.getByLabel("Add a comment").fill("<b>Deep</b> enough");
  await button(page, "Back").click();
  await button(page, "0 comments").click();
  await expect(page.getByText("No comments yet")).toBeInViewport();

  const answer = await holdAnswer(page, "POST", "**/comments");
  await button(page, "Send").click();
  await answer.lose();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");
  await button(page, "Send").click();
  await expect(comments(page)).toHaveText([/<b>Deep<\/b> enough/]);

  await button(page, "Back").click();
  await button(card(page, "Squat"), "1 comment").click();
  await button(page, "Delete comment").click();
  await confirmWith(page, "Delete comment");
  await expect(page.getByText("No comments yet")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(card(page, "Squat"), "0 comments")).toBeVisible();
});

test("acceptance check 12: a deleted lift leaves Profile, Feed and Leaderboard, and PRs are recomputed", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  await server.scoredLift(lifter, { weightKg: 180 });
  await server.scoredLift(lifter, { weightKg: 200 });

  await openAs(page, lifter, "feed?scope=discover");
  await expect(card(page, "Squat 200 kg")).toBeVisible();
  await openTab(page, "Leaderboard");
  await expect(ownRank(page)).toContainText("200 kg");
  await openTab(page, "Profile");
  await expect(records(page)).toHaveText([/Squat 200 kg/]);
  await expectAccessible(page);

  await records(page).getByText("Squat 200 kg").click();
  await manage(page, "Delete lift");
  await confirmWith(page, "Delete lift");

  await expect(records(page)).toHaveText([/Squat 180 kg/]);
  await expect(button(page, /200 kg/i)).toHaveCount(0);
  await openTab(page, "Leaderboard");
  await expect(ownRank(page)).toContainText("180 kg");
  await openTab(page, "Feed");
  await expect(page.getByRole("article")).toHaveAccessibleName(/Squat 180 kg/);
  await openCard(page, "Squat 180 kg");
  await expect(button(page, "Share PR")).toBeVisible();
});

test("250 corrected to 150, typed with a comma, moves the PR, the DOTS and the rank", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  await server.scoredLift(await server.athlete(), { weightKg: 200 });
  await server.scoredLift(lifter, { weightKg: 170, visibility: "private" });
  await server.scoredLift(lifter, { weightKg: 250 });

  await openAs(page, lifter, "leaderboard");
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 1,.*168.77 DOTS/);
  await ownRank(page).click();
  await expect(button(page, "Share PR")).toBeVisible();
  await correct(page, "Weight", "255");
  await expect(page.getByRole("alert")).toHaveText(
    "A posted lift can only be corrected downwards.",
  );
  await page.getByRole("textbox", { name: "Weight" }).fill(" 150,0 ");
  await button(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Squat 150 kg × 1" })).toBeVisible();
  await expect(button(page, "Share PR")).toBeHidden();
  await button(page, "Back").click();
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 2,.*150 kg.*101.26 DOTS/);
  await openTab(page, "Profile");
  await expect(records(page)).toHaveText([/Squat 170 kg/]);
});

test("225 lb stays 225 lb when it is shown, edited and saved again", async ({ page, server }) => {
  const lifter = await server.athlete({ unit: "lb" });
  const weightKg = toKilograms(225, "lb");
  const { id } = await server.scoredLift(lifter, { weightKg, reps: 3 });

  await openAs(page, lifter, "feed?scope=discover");
  await openCard(page, "Squat 225 lb × 3");
  await correct(page, "Reps", "2");
  await expect(page.getByRole("heading", { name: "Squat 225 lb × 2" })).toBeVisible();
  await manage(page, "Correct weight or reps");
  await expect(page.getByRole("textbox", { name: "Weight" })).toHaveValue("225");
  expect((await lifter.call(API.getLift, { params: { id } })).weightKg).toBe(weightKg);
});

test("a lift from Monday 23:30 in Los Angeles is dated Monday, also when read in Berlin", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  await server.scoredLift(lifter, { recordedAt: "2025-01-06T23:30:00-08:00" });

  await openAs(page, lifter, "profile/records");
  await button(page, /Squat 200 kg × 1 Mon 6 Jan 2025/i).click();
  await expect(page.getByRole("heading", { name: "Squat 200 kg" })).toBeVisible();
  await expect(page.getByRole("main")).toContainText("Mon 6 Jan 2025");
});

test("the owner's new caption and visibility show in the feed on going back", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  await server.scoredLift(lifter, { caption: "First try" });

  await openAs(page, lifter, "feed?scope=discover");
  await openCard(page, "Squat");
  await manage(page, "Edit caption and visibility");
  await page.getByLabel("Caption").fill("Second thoughts");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.goBack();
  await expect(card(page, "Squat")).toContainText("Second thoughts");

  await openCard(page, "Squat");
  await manage(page, "Edit caption and visibility");
  await page.getByLabel("Caption").fill("Not for now");
  await choose(page, "Private");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  await test.step("a lift that was made private can be posted again", async () => {
    await button(page, "Post to Feed").click();
    await expect(page.getByRole("radio", { name: "Public" })).toBeChecked();
    await expect(page.getByLabel("Caption")).toHaveValue("Not for now");
  });

  await page.goBack();
  await expect(page.getByText("No one has posted a public lift yet")).toBeVisible();
});
