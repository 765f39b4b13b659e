import { API } from "@sidejudge/core";

import { openTab } from "./community";
import { button, choose, confirmWith, field, heading, typeCredentials } from "./controls";
import { expect, expectAccessible, openAs, test } from "./support";
import { createClient } from "../server/client";
import { newCredentials, signUpAthlete } from "../server/sign-up";

test("acceptance check 1: after sign-up and onboarding, the feed is empty and offers Discover", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/422/);
  await server.athlete({ displayName: "Åse Berg" });
  const credentials = newCredentials();

  await page.goto("/");
  await choose(page, "Sign up");
  await expectAccessible(page);
  await typeCredentials(page, credentials);

  await expect(heading(page, "Weigh in")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Display name is needed.",
    "Choose a sex category.",
    "Enter the bodyweight.",
  ]);
  await field(page, "Display name").fill("åse berg");
  await choose(page, "Female");
  await choose(page, "lb");
  await field(page, "Bodyweight").fill(" 138,5 ");
  await button(page, /^Country/).click();
  await field(page, "Search countries").fill("nor");
  await expectAccessible(page);
  await button(page, "Norway").click();
  await field(page, "Town (optional)").fill("Tromsø");
  await button(page, /^Gym/).click();
  await field(page, "Search gyms").fill("Nord Barbell");
  await button(page, "Add a new gym").click();
  await expectAccessible(page);
  await button(page, "Add gym").click();
  await button(page, "Continue").click();

  await expect(page.getByRole("alert")).toContainText("taken");
  await expectAccessible(page);
  await field(page, "Display name").fill("Åse of the North");
  await button(page, "Continue").click();

  for (const name of ["Camera", "Microphone"]) {
    await expect(page.getByRole("group", { name })).toContainText("Allowed");
  }
  await expect(page.getByRole("group", { name: "Photo library" })).toContainText("Saves a copy");
  await expectAccessible(page);
  await button(page, "Start lifting").click();

  await expect(page.getByText("Follow athletes or switch to Discover.")).toBeVisible();
  const discovered = page.waitForResponse(/scope=discover/);
  await choose(page, "Discover");
  expect(await (await discovered).json()).toMatchObject({ items: [] });
  await expect(page.getByRole("article")).toHaveCount(0);

  const { user } = await server.signedOut.call(API.logIn, { body: credentials });
  expect(user).toMatchObject({
    sex: "female",
    unit: "lb",
    bodyweightKg: 138.5 * 0.45359237,
    gym: { name: "Nord Barbell", town: "Tromsø", country: "NO" },
  });
});

test("a failed sign-in says why and keeps what was typed, and a lift's link waits for it", async ({
  page,
  context,
  server,
  watchdog,
}) => {
  watchdog.allow(/401|ERR_INTERNET_DISCONNECTED/);
  const credentials = newCredentials();
  const elsewhere = await signUpAthlete(server.url, credentials);
  const lift = await server.scoredLift(await server.athlete(), { caption: "Opener" });

  await page.goto(`/app/lifts/${lift.id}`);
  await typeCredentials(page, { ...credentials, password: "not the password" });
  await expect(page.getByRole("alert")).toContainText(/password/i);

  await context.setOffline(true);
  await typeCredentials(page, { ...credentials, email: credentials.email.toUpperCase() });
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await expectAccessible(page);
  await context.setOffline(false);
  await button(page, "Sign in").click();

  await expect(page.getByText("Opener")).toBeVisible();
  await button(page, "Back").click();
  await expect(heading(page, "Feed")).toBeVisible();

  await test.step("a sign-in that is ended from another device says so", async () => {
    const body = { currentPassword: credentials.password, password: newCredentials().password };
    await createClient(server.url, () => elsewhere.accessToken).call(API.setPassword, { body });
    await expect(page.getByText("You were signed out")).toBeVisible();
  });
});

test("a request that gets no answer in 15 s offers Retry", async ({ page, server }) => {
  await page.route("/me/blocks", () => {}, { times: 1 });
  await openAs(page, await server.athlete(), "settings/blocked");

  await expect(page.getByText("took too long")).toBeVisible({ timeout: 60_000 });
  await expectAccessible(page);
  await button(page, "Retry").click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test("signing out reaches every tab, and leaves nothing for the next account", async ({
  page,
  context,
  server,
}) => {
  const lifter = await server.athlete();
  await server.scoredLift(lifter);
  const next = newCredentials();
  await signUpAthlete(server.url, next);
  await openAs(page, lifter, "notifications");
  await expect(button(page, /scored 82/)).toBeVisible();
  // A set from an earlier visit. Neither tab opens Record.
  await page.evaluate(
    (state) => localStorage.setItem("sidejudge.record", JSON.stringify({ state, version: 0 })),
    { lastSet: { userId: lifter.id } },
  );

  const otherTab = await context.newPage();
  await otherTab.goto("/app/settings");
  await button(otherTab, /^Sign out/).click();
  await confirmWith(otherTab, "Sign out");
  await expect(heading(otherTab, "Sidejudge")).toBeVisible();
  await expect(otherTab.getByText("You were signed out")).toBeHidden();

  await typeCredentials(page, next);
  await expect(heading(page, "Feed")).toBeVisible();
  await openTab(page, "Notifications");
  await expect(page.getByText("arrive here")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(lifter.id);
});

test("the browser's back, forward and reload follow the screens", async ({ page, server }) => {
  await openAs(page, await server.athlete());
  await openTab(page, "Profile");
  await button(page, "Settings").click();
  await expect(page).toHaveURL("/app/settings");

  await page.goBack();
  await expect(heading(page, "Profile")).toBeVisible();
  await page.goBack();
  await expect(heading(page, "Feed")).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(heading(page, "Profile")).toBeVisible();

  await page.goto("/app/no-such-screen");
  await expect(heading(page, "Feed")).toBeVisible();
});
