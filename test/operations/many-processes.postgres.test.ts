import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { cp } from "node:fs/promises";
import { request } from "node:http";
import path from "node:path";

import { API } from "@sidejudge/core";
import { expect, onTestFinished, test } from "vitest";

import { clientOf, expectIntact, launch, outcomeOf, submitLift } from "./support";
import { startMailbox } from "../../dev/mailbox";
import { RATES } from "../../server/src/services/limiter";
import { createClient } from "../server/client";
import { createPostgresDatabase } from "../server/database";
import { drawnSquat } from "../server/drawn-squat";
import { runCommand } from "../server/process";
import { newCredentials, signUpAthlete } from "../server/sign-up";
import { openSocket } from "../server/socket";
import { tinyVideo } from "../server/takes";
import { postgresProgram, queryOnce } from "../services/postgres";
import { runProgram } from "../services/processes";
import { dirForFile } from "../services/temporary-dir";

const root = dirForFile();
const SIGNING_SECRET = randomUUID();
const API_ONLY = ["serve", "--no-worker"];

async function newInstallation() {
  const DATABASE_URL = await createPostgresDatabase();
  return { DATABASE_URL, SIGNING_SECRET, DATA_DIR: path.join(root, randomUUID()) };
}

test("two servers and a worker start at once on an empty database, and act as one", async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const settings = { ...(await newInstallation()), SMTP_URL: mailbox.smtpUrl };
  const [one, other] = await Promise.all([
    launch(API_ONLY, settings),
    launch(API_ONLY, settings),
    launch(["worker"], settings),
  ]);
  const session = await signUpAthlete(one.url);
  const { email } = session.user;

  const socket = await openSocket(other.url, session.accessToken);
  const id = await submitLift(clientOf(one, session), await drawnSquat());
  expect(await socket.next("analysis.done")).toMatchObject({ liftId: id, status: "scored" });
  const { verdict } = await outcomeOf(clientOf(other, session), id);
  expect(verdict?.reps).toMatchObject([{ depth: "pass" }]);

  await createClient(one.url).call(API.sendMagicLink, { body: { email } });
  const token = (await mailbox.nextMail(email)).link.replace(`${one.url}/app/magic?token=`, "");
  expect(
    (await createClient(other.url).call(API.verifyMagicLink, { body: { token } })).user,
  ).toMatchObject({ email });

  // No proxy is trusted, so the header changes nothing.
  const guess = ({ url }: { url: string }, host: number) =>
    createClient(url).send(API.logIn, {
      body: { email, password: "guess" },
      headers: { "X-Forwarded-For": `192.0.2.${host}` },
    });
  for (let host = 0; host < RATES.logInToAccountFromAddress.points; host++) await guess(one, host);
  expect((await guess(other, 99)).status).toBe(429);
});

test("a server outlives its database connections, and finishes a request when told to stop", async () => {
  const settings = await newInstallation();
  const server = await launch(["serve"], settings);
  const [followed, follower] = [await signUpAthlete(server.url), await signUpAthlete(server.url)];
  const before = await openSocket(server.url, followed.accessToken);

  await queryOnce(
    settings.DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = 'sidejudge'`,
  );

  expect(await before.closed).toBe(1012);
  const after = await openSocket(server.url, followed.accessToken);
  await clientOf(server, follower).call(API.follow, { params: { id: followed.user.id } });
  expect(await after.next("notification.new")).toMatchObject({ notification: { type: "follow" } });

  const underWay = request(`${server.url}/auth/signup`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  await once(underWay, "continue");
  const stopped = server.end();
  await after.closed;
  const [answer] = await once(underWay.end(JSON.stringify(newCredentials())), "response");
  expect([answer.resume().statusCode, await stopped]).toEqual([200, 0]);
});

test("a dump and a copy of the files, taken while it runs, restore a server", async () => {
  const [live, restored] = [await newInstallation(), await newInstallation()];
  const server = await launch(["serve"], live);
  const session = await signUpAthlete(server.url);
  const id = await submitLift(clientOf(server, session), { video: await tinyVideo() });
  await expect.poll(server.output, { timeout: 90_000 }).toContain("purge_chunks");

  const dump = path.join(root, "sidejudge.dump");
  await runProgram(postgresProgram("pg_dump"), [
    "--format=custom",
    `--file=${dump}`,
    live.DATABASE_URL,
  ]);
  await cp(live.DATA_DIR, restored.DATA_DIR, { recursive: true });
  const later = await createClient(server.url).call(API.refreshSession, { body: session });
  await runProgram(postgresProgram("pg_restore"), [
    "--no-owner",
    `--dbname=${restored.DATABASE_URL}`,
    dump,
  ]);

  const again = await launch(["serve"], restored);
  await expectIntact(
    again,
    await createClient(again.url).call(API.refreshSession, { body: later }),
    id,
  );
});

test("a command that cannot do its job says why, without a stack trace", async () => {
  const settings = await newInstallation();
  const refusals = await Promise.all([
    runCommand(["worker"], {}),
    runCommand(["serve"], { ...settings, DATABASE_URL: `${settings.DATABASE_URL}_typo` }),
    runCommand(["moderator", "nobody@example.com"], settings),
  ]);

  expect(refusals).toEqual([
    { code: 1, output: expect.stringMatching(/^A separate worker needs DATABASE_URL.*$/) },
    { code: 1, output: expect.stringMatching(/^Cannot use the database.*does not exist$/) },
    { code: 1, output: "No account has the address nobody@example.com." },
  ]);
});
