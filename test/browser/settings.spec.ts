import { readFile } from "node:fs/promises";

import { API } from "@sidejudge/core";
import sharp from "sharp";

import { button, confirmWith, field, heading } from "./controls";
import { expect, expectAccessible, holdAnswer, openAs, test } from "./support";
import { newCredentials, signUpAthlete } from "../server/sign-up";

test("settings are saved, and one that cannot be saved goes back", async ({
  page,
  context,
  server,
  watchdog,
}) => {
  watchdog.allow(/ERR_INTERNET_DISCONNECTED/);
  const lifter = await server.athlete({ bodyweightKg: 83.04 });
  await openAs(page, lifter, "settings");
  await expect(heading(page, "Settings")).toBeVisible();
  await expect(button(page, "Moderation Queue")).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /^Bodyweight 83 kg/i).click();
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(button(page, /^Bodyweight/)).toBeFocused();
  await page.getByRole("radio", { name: "lb" }).press("Space");
  await page.getByRole("switch", { name: "Auto-save to library" }).click();
  await page.getByRole("switch", { name: "Reactions" }).press("Space");
  await expect(button(page, /^Bodyweight 183.1 lb/i)).toBeVisible();
  await button(page, /^Height/).click();
  await field(page, "Height").fill("70");
  await button(page, "Save").click();
  await expect(button(page, /^Height 70 in/i)).toBeVisible();
  expect(await lifter.call(API.getMe)).toMatchObject({
    unit: "lb",
    bodyweightKg: 83.04,
    heightCm: 177.8,
    autoSaveToLibrary: false,
    alerts: { reaction: false, comment: true },
  });

  await context.setOffline(true);
  const comments = page.getByRole("switch", { name: "Comments" });
  await comments.click();
  await expect(page.getByText("Check your connection")).toBeVisible();
  await expect(comments).toBeChecked();
});

test("a lifter unblocks someone, exports their lifts and deletes their account", async ({
  page,
  server,
  watchdog,
}) => {
  watchdog.allow(/401/);
  const [lifter, other] = [
    await server.athlete(),
    await server.athlete({ displayName: "Maximiliane Oberhauser-Lindner" }),
  ];
  await lifter.call(API.block, { params: { id: other.id } });
  await server.scoredLift(lifter, { caption: "Größer" });
  await openAs(page, lifter, "settings");

  await button(page, "Blocked athletes").click();
  await expect(button(page, /^Unblock Maximiliane/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Unblock Maximiliane/).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await button(page, "Back").click();

  const download = page.waitForEvent("download");
  await button(page, /^Export lifts/).click();
  // Without the byte order mark, Excel would garble the caption.
  expect(await readFile(await (await download).path(), "utf8")).toMatch(/^\uFEFF.*Größer/s);

  await button(page, "Delete account").click();
  await expectAccessible(page);
  // The socket can tell of the ended sign-in before the answer arrives.
  const answer = await holdAnswer(page, "DELETE", "**/account");
  await confirmWith(page, "Delete account");
  await expect(heading(page, "Sidejudge")).toBeVisible();
  expect(await page.getByText("You were signed out").count()).toBe(0);
  await answer.deliver();
  await expect(page.getByText("Your account is deleted")).toBeVisible();
  expect((await other.call(API.getFeed, { query: { scope: "discover" } })).items).toEqual([]);
});

test("a new password needs the current one", async ({ page, server, watchdog }) => {
  watchdog.allow(/422/);
  const { email, password } = newCredentials();
  await openAs(page, await signUpAthlete(server.url, { email, password }), "settings/password");

  await field(page, "New password").fill("three white lights");
  await button(page, "Save password").click();
  await expect(field(page, "Current password")).toHaveAttribute("aria-invalid", "true");
  await expectAccessible(page);
  await field(page, "Current password").fill(password);
  await button(page, "Save password").click();

  await expect(page.getByText("Password saved")).toBeVisible();
  await server.signedOut.call(API.logIn, { body: { email, password: "three white lights" } });
});

test("Edit Profile takes a photo and a name, and asks before dropping a change", async ({
  page,
  server,
}) => {
  const lifter = await server.athlete();
  await openAs(page, lifter, "profile/edit");

  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add a photo").click();
  const photo = sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } });
  await (
    await chooser
  ).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer: await photo.jpeg().toBuffer() });
  await expect(button(page, "Remove photo")).toBeVisible();
  await expectAccessible(page);

  await field(page, "Display name").fill("  Kim   Larsen ");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();

  await expect(heading(page, "Edit Profile")).toHaveCount(0);
  expect(await lifter.call(API.getMe)).toMatchObject({
    displayName: "Kim Larsen",
    avatarUrl: expect.stringContaining("/media/"),
  });
});
