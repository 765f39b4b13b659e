import { API } from "@sidejudge/core";

import { openTab, ownRank, pickCountry, ranking, scrollDownTo } from "./community";
import { button, choose } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";

test("acceptance check 7: a lift that scored 65 is ranked only with verified only off", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete({ displayName: "Sixty Five" });
  await server.scoredLift(lifter, { score: 65, weightKg: 220 });
  await server.scoredLift(await server.athlete({ displayName: "Eighty Two" }), { score: 82 });

  await openAs(page, lifter, "leaderboard");
  await expect.poll(() => ranking(page)).toEqual(["1 Eighty Two"]);
  await expectAccessible(page);

  await button(page, "Filters").click();
  await expect(page.getByRole("switch", { name: "Verified only" })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole("switch", { name: "Verified only" }).click();
  await button(page, "Apply").click();

  await expect.poll(() => ranking(page)).toEqual(["1 Sixty Five", "2 Eighty Two"]);
  await expect(ownRank(page)).toHaveAccessibleName(/220 kg.*no badge/);

  await test.step("the browser's Back leaves no sheet over the screen before", async () => {
    await openTab(page, "Feed");
    await button(page, "Town").click();
    await expect(page.getByRole("dialog")).toBeVisible();
    await page.goBack();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(ownRank(page)).toBeVisible();
  });
});

test("acceptance check 8: country DE and bench show German benches, with the own row pinned", async ({
  page,
  server,
}) => {
  const viewer = await server.athlete({ displayName: "German Viewer" });
  const rival = await server.athlete({ displayName: "German Rival" });
  const abroad = await server.athlete({ displayName: "French Bencher", country: "FR" });
  await server.scoredLift(viewer, { discipline: "bench", weightKg: 120 });
  await server.scoredLift(rival, { discipline: "bench", weightKg: 140 });
  await server.scoredLift(abroad, { discipline: "bench", weightKg: 160 });
  await server.scoredLift(await server.athlete({ displayName: "German Squatter" }));

  await openAs(page, viewer, "leaderboard");
  await button(page, "Filters").click();
  await pickCountry(page, "Germany");
  await button(page, "Apply").click();
  await expect(button(page, "Clear Germany")).toBeVisible();
  await expect.poll(() => ranking(page)).toEqual(["1 German Squatter"]);
  await expect(ownRank(page)).toBeHidden();

  await choose(page, "Bench");
  await expect.poll(() => ranking(page)).toEqual(["1 German Rival", "2 German Viewer"]);
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 2, German Viewer, 120 kg/);
  const pinned = (await ownRank(page).boundingBox())!;
  expect(pinned.y, "at the screen's foot").toBeGreaterThan(0.7 * page.viewportSize()!.height);
  await expect(ownRank(page)).toBeInViewport();

  await page.reload();
  await button(page, "Clear Germany").click();
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 3, German Viewer/);
  await button(page, /French Bencher/).click();
  await expect(page.getByRole("heading", { name: "Bench press 160 kg × 1" })).toBeVisible();
});

test("the own row shows its true rank before its page is read", async ({ page, server }) => {
  const viewer = await server.athlete({ displayName: "Far Down" });
  await server.scoredLift(viewer, { weightKg: 100 });
  await server.scoredLift(await server.athlete({ displayName: "Last Place" }), { weightKg: 90 });
  for (let rival = 1; rival <= 22; rival++) {
    await server.scoredLift(await server.athlete(), { weightKg: 100 + rival });
  }
  expect((await viewer.call(API.getLeaderboard)).items.length).toBeLessThan(23);

  await openAs(page, viewer, "leaderboard");
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 23, Far Down/);
  await expect(ownRank(page)).toBeInViewport();

  await test.step("in a wide window, a wheel beside the list scrolls it", async () => {
    const phone = page.viewportSize()!;
    await page.setViewportSize({ ...phone, width: 1280 });
    await page.mouse.move(100, 420);
    await page.mouse.wheel(0, 300);
    await expect(button(page, /^Rank 1,/)).not.toBeInViewport();
    await page.setViewportSize(phone);
  });

  await scrollDownTo(page, button(page, /^Rank 24, Last Place/));
  await expect(ownRank(page)).toBeInViewport();
});

test("a gym's link, the sex category and the class each narrow the board", async ({
  page,
  server,
}) => {
  const viewer = await server.athlete({ displayName: "No Gym" });
  const gym = await viewer.call(API.createGym, {
    body: { name: "Eisenhalle", town: "Köln", country: "DE" },
  });
  const members = [
    { displayName: "Member F63", sex: "female", bodyweightKg: 63, weightKg: 150 },
    { displayName: "Member F76", sex: "female", bodyweightKg: 70, weightKg: 150 },
    { displayName: "Member M93", sex: "male", bodyweightKg: 83.01, weightKg: 180 },
  ] as const;
  await server.scoredLift(viewer);
  for (const { weightKg, ...profile } of members) {
    await server.scoredLift(await server.athlete({ ...profile, gymId: gym.id }), { weightKg });
  }

  await openAs(page, viewer, `leaderboard?gymId=${gym.id}`);
  await expect.poll(() => ranking(page)).toEqual(["1 Member F63", "2 Member F76", "3 Member M93"]);

  await button(page, "Eisenhalle").click();
  await choose(page, "93");
  await button(page, "Apply").click();
  await expect.poll(() => ranking(page)).toEqual(["1 Member M93"]);

  await button(page, "Filters").click();
  await choose(page, "Female");
  await button(page, "Apply").click();
  await expect.poll(() => ranking(page)).toEqual(["1 Member F63", "2 Member F76"]);

  await button(page, "Filters").click();
  await button(page, "Clear").click();
  await button(page, "Apply").click();
  await expect(ownRank(page)).toHaveAccessibleName(/^Rank 3, No Gym/);
});

test("a total offers its three lifts", async ({ page, server }) => {
  const lifter = await server.athlete();
  await server.scoredLift(lifter, { discipline: "squat", weightKg: 200 });
  await server.scoredLift(lifter, { discipline: "bench", weightKg: 130 });
  await server.scoredLift(lifter, { discipline: "deadlift", weightKg: 240 });

  await openAs(page, lifter, "leaderboard?discipline=total");
  await expect(ownRank(page)).toContainText("570 kg");
  await ownRank(page).click();
  await expect(button(page.getByRole("dialog"), /× 1/)).toHaveText([/Squat/, /Bench/, /Deadlift/]);
  await button(page, /Deadlift 240/i).click();
  await expect(page.getByRole("heading", { name: "Deadlift 240 kg × 1" })).toBeVisible();
});
