import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { API } from "@sidejudge/core";

import { button, field, heading } from "./controls";
import { test as base, expect, expectAccessible } from "./support";
import { type Mailbox, startMailbox } from "../../dev/mailbox";
import { createClient } from "../server/client";
import { startCommand } from "../server/process";
import { newCredentials, signUpAthlete } from "../server/sign-up";

/** The built command in the place of the in-memory server, so that mail really goes over SMTP. */
const test = base.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, provide) => {
    const mailbox = await startMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  baseURL: async ({ mailbox }, provide) => {
    const DATA_DIR = await mkdtemp(path.join(tmpdir(), "sidejudge-mail-"));
    const server = startCommand(["serve", "--no-worker"], { DATA_DIR, SMTP_URL: mailbox.smtpUrl });
    await provide(await server.ready);
    await server.end();
    await rm(DATA_DIR, { recursive: true });
  },
});

test("a magic link signs in once, and is the way back from a forgotten password", async ({
  page,
  baseURL,
  mailbox,
  watchdog,
}) => {
  watchdog.allow(/magic\/verify/);
  const { email, password } = newCredentials();
  await signUpAthlete(baseURL!, { email, password: "long since forgotten" });

  await page.goto("/");
  await button(page, "Email me a sign-in link").click();
  await field(page, "Email").fill(email);
  await button(page, "Send the link").click();
  await expect(heading(page, "Check your email")).toBeVisible();
  await expectAccessible(page);

  const { link } = await mailbox.nextMail(email);
  await page.goto(link);
  await field(page, "New password").fill(password);
  await expectAccessible(page);
  await button(page, "Save password").click();
  await expect(heading(page, "Feed")).toBeVisible();
  const api = createClient(baseURL!);
  await api.call(API.logIn, { body: { email, password } });

  await page.goto(link);
  await button(page, "Use the link").click();
  await expect(heading(page, "That link didn't work")).toBeVisible();
  await expectAccessible(page);

  await api.call(API.sendMagicLink, { body: { email } });
  await page.goto((await mailbox.nextMail(email)).link);
  await button(page, "Use the link").click();
  await expect(heading(page, "Feed")).toBeVisible();
});
