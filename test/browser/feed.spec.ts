import { API } from "@sidejudge/core";

import { card, openCard, openTab, pickCountry, scrollDownTo } from "./community";
import { button, choose, confirmWith } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

test("acceptance check 9: following shows followers-only lifts, and notifies", async ({
  page,
  server,
}) => {
  const viewer = await server.athlete({ displayName: "New Follower" });
  const lifter = await server.athlete({ displayName: "Quiet Lifter" });
  await server.scoredLift(lifter, { visibility: "followers", weightKg: 180 });
  await server.scoredLift(lifter, { visibility: "private", weightKg: 210 });

  await openAs(page, viewer);
  await expect(page.getByText("Follow athletes or switch to Discover.")).toBeVisible();
  await button(page, "Search").click();
  await page.getByLabel("Search athletes and gyms").fill("quiet");
  await button(page, /Quiet Lifter/).click();
  await button(page, "Follow").click();
  await expect(button(page, "Unfollow")).toBeVisible();
  await expect(button(page, /Squat 180 kg × 1 · Verified · Followers only/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Followers 1/i).click();
  await expect(button(page, /New Follower/)).toBeVisible();
  for (let screen = 0; screen < 3; screen++) await button(page, "Back").click();
  await expect(page.getByRole("article")).toHaveAccessibleName("Quiet Lifter: Squat 180 kg × 1");

  await openAs(page, lifter, "notifications");
  await expect(button(page, /New Follower.*follow/i)).toBeVisible();
});

test("Discover shows full cards, pages, keeps its place, and filters by town and country", async ({
  page,
  server,
}) => {
  const local = await server.athlete({ displayName: "Local Lifter", town: "München" });
  const abroad = await server.athlete({ country: "US", town: "Austin" });
  const { id } = await server.scoredLift(local, { caption: "Top single" });
  await abroad.call(API.react, { params: { id, kind: "fire" } });
  await abroad.call(API.addComment, { params: { id }, body: { body: "Deep." } });
  for (let set = 1; set <= 21; set++) await server.scoredLift(abroad, { weightKg: 100 + set });

  await openAs(page, await server.athlete());
  await choose(page, "Discover");
  await expect(card(page, "Squat 121 kg")).toBeVisible();
  await expectAccessible(page);
  await scrollDownTo(page, card(page, "Local Lifter"));
  await openCard(page, "Local Lifter");
  await button(page, "Back").click();
  await expect(card(page, "Local Lifter")).toBeInViewport();

  await button(page, "Town").click();
  await page.getByRole("textbox", { name: "Town" }).fill("  munchen ");
  await button(page, "Apply").click();
  const only = page.getByRole("article");
  await expect(only).toHaveCount(1);
  await expect(only).toContainText(
    /Local Lifter.*München.*Squat200kg × 1.*Verified.*DOTS135.02Form82Top single/,
  );
  await expect(only.getByRole("checkbox", { name: "fire, 1" })).not.toBeChecked();
  await expect(button(only, "1 comment")).toBeVisible();

  await button(page, "Country").click();
  await pickCountry(page, "France");
  await button(page, "Apply").click();
  await button(page, "Clear filters").click();
  await expect(card(page, "Squat 121 kg")).toBeInViewport();
});

test("the feed shows saved cards under a banner while offline or unanswered", async ({
  page,
  context,
  server,
  watchdog,
}) => {
  watchdog.allow(/ERR_INTERNET_DISCONNECTED|ERR_FAILED/);
  await server.scoredLift(await server.athlete({ displayName: "Saved Lifter" }));
  await openAs(page, await server.athlete(), "feed?scope=discover");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Saved Lifter"));

  await context.setOffline(true);
  await expect(page.getByRole("status").filter({ hasText: "You're offline" })).toBeVisible();
  await expect(card(page, "Saved Lifter")).toBeVisible();
  await context.setOffline(false);

  await page.route(`${server.url}/feed?*`, (route) => route.abort());
  await page.reload();
  await expect(
    page.getByRole("status").filter({ hasText: "Can't reach the server" }),
  ).toBeVisible();
  await expect(card(page, "Saved Lifter")).toBeVisible();

  await server.scoredLift(await server.athlete({ displayName: "Later Lifter" }));
  await page.unrouteAll();
  await button(page, "Retry").click();
  await expect(card(page, "Later Lifter")).toBeVisible();
});

test("reactions are instant, go out one at a time, and are undone on failure", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/ERR_FAILED/);
  const viewer = await server.athlete();
  const { id } = await server.scoredLift(await server.athlete());
  const held: (() => Promise<void>)[] = [];
  await page.route("**/reactions/fire", (route) => void held.push(() => route.continue()));
  await page.route("**/reactions/clap", (route) => route.abort());

  await openAs(page, viewer, "feed?scope=discover");
  await openCard(page, "Squat 200 kg");
  await expect(page.getByRole("heading", { name: "Squat 200 kg" })).toBeVisible();
  const fire = page.getByRole("checkbox", { name: "fire" });
  await fire.click({ clickCount: 3 });
  await expect(fire).toHaveAccessibleName("fire, 1");
  await button(page, "Back").click();

  for (const sent of [1, 2, 3]) {
    await expect.poll(() => held.length).toBe(sent);
    await expect(fire).toBeChecked();
    await Promise.all([page.waitForResponse("**/reactions/fire"), held.at(-1)?.()]);
  }
  expect((await viewer.call(API.getLift, { params: { id } })).ownReactions).toEqual(["fire"]);

  await page.getByRole("checkbox", { name: "clap" }).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await expect(page.getByRole("checkbox", { name: "clap, 0" })).not.toBeChecked();
  await expect(fire).toHaveAccessibleName("fire, 1");
});

test("blocking removes an athlete from the feed and the board, both ways", async ({
  page,
  server,
}) => {
  const viewer = await server.athlete();
  const pest = await server.athlete({ displayName: "Unwanted" });
  await server.scoredLift(pest);
  await viewer.call(API.follow, { params: { id: pest.id } });

  await openAs(page, viewer, "leaderboard");
  await expect(button(page, /Rank 1, Unwanted/)).toBeVisible();
  await openTab(page, "Feed");
  await button(card(page, "Unwanted"), /Unwanted/).click();
  await button(page, "More").click();
  await button(page, "Block").click();
  await confirmWith(page, "Block");

  await expect(page.getByText("Follow athletes or switch to Discover.")).toBeVisible();
  await openTab(page, "Leaderboard");
  await expect(page.getByText("No one is ranked yet")).toBeVisible();
  expect((await pest.send(API.getAthlete, { params: { id: viewer.id } })).status).toBe(404);
});

test("a pull refreshes the feed, and a second press on its tab goes back to the top", async ({
  page,
  context,
  server,
}) => {
  const lifter = await server.athlete();
  for (const weightKg of [100, 110, 120, 130]) await server.scoredLift(lifter, { weightKg });
  await openAs(page, await server.athlete());
  await choose(page, "Discover");
  await expect(card(page, "130 kg")).toBeVisible();
  await server.scoredLift(lifter, { weightKg: 140 });

  const screen = await context.newCDPSession(page);
  const touch = (type: "touchStart" | "touchMove" | "touchEnd", y: number) =>
    screen.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x: 195, y }] });
  await touch("touchStart", 300);
  for (const y of [350, 400, 450]) await touch("touchMove", y);
  await touch("touchEnd", 450);
  await expect(card(page, "140 kg")).toBeInViewport();

  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, 900);
  await expect(card(page, "140 kg")).not.toBeInViewport();
  await openTab(page, "Feed");
  await expect(card(page, "140 kg")).toBeInViewport();
});
