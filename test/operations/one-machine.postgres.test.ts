import { cp, readFile, stat } from "node:fs/promises";
import path from "node:path";

import { API, type Session } from "@sidejudge/core";
import { beforeAll, expect, onTestFinished, test } from "vitest";

import { clientOf, expectIntact, launch, outcomeOf, submitLift } from "./support";
import { createPostgresDatabase } from "../server/database";
import { runCommand, startCommand } from "../server/process";
import { signUpAthlete } from "../server/sign-up";
import { openSocket } from "../server/socket";
import { tinyVideo } from "../server/takes";
import { queryOnce } from "../services/postgres";
import { findSeaweedFs, startSeaweedFs } from "../services/seaweedfs";
import { dirForFile } from "../services/temporary-dir";

const root = dirForFile();
const original = path.join(root, "original");
const video = await tinyVideo();
const weed = await findSeaweedFs();
let session: Session;
let liftId: string;

beforeAll(async () => {
  const server = startCommand(["serve"], { DATA_DIR: original });
  try {
    const url = await server.ready;
    session = await signUpAthlete(url);
    liftId = await submitLift(clientOf({ url }, session), { video });
    await outcomeOf(clientOf({ url }, session), liftId);
  } finally {
    await server.end();
  }
});

/** A backup is a copy of the stopped server's folder. */
async function restoreTo(name: string) {
  const DATA_DIR = path.join(root, name);
  await cp(original, DATA_DIR, { recursive: true });
  return { DATA_DIR };
}

test("a restored backup serves, refuses a second process, takes a moderator and stops cleanly", async () => {
  const settings = await restoreTo("restored");
  const server = await launch(["serve"], settings);
  const client = clientOf(server, session);
  await expectIntact(server, session, liftId);
  expect((await stat(original)).mode & 0o077).toBe(0);
  expect(await client.call(API.getSignInMethods)).toEqual({ magicLink: false });

  const output = expect.stringMatching(/^Another Sidejudge process is using/);
  expect(await runCommand(["serve"], settings)).toEqual({ code: 1, output });

  await runCommand(["moderator", session.user.email.toUpperCase()], settings);
  expect((await client.call(API.getMe)).isModerator).toBe(true);

  const socket = await openSocket(server.url, session.accessToken);
  expect(await Promise.all([server.end(), socket.closed])).toEqual([0, 1012]);
});

test("after a kill, every acknowledged write is there, and the queued analysis runs", async () => {
  const settings = await restoreTo("killed");
  const first = await launch(["serve", "--no-worker"], settings);
  const id = await submitLift(clientOf(first, session), { video });
  await first.end("SIGKILL");

  await expectIntact(await launch(["serve"], settings), session, id);
});

test("move-data brings accounts, lifts, files and waiting jobs to PostgreSQL, once", async () => {
  const embedded = await restoreTo("moved");
  const before = await launch(["serve", "--no-worker"], embedded);
  const waitingId = await submitLift(clientOf(before, session), { video });
  await before.end();
  const store = weed ? await startSeaweedFs(weed) : undefined;
  onTestFinished(() => store?.stop());
  const settings = {
    ...embedded,
    ...store?.settings,
    DATABASE_URL: await createPostgresDatabase(),
    SIGNING_SECRET: await readFile(path.join(embedded.DATA_DIR, "secret"), "utf8"),
  };

  expect((await runCommand(["move-data"], settings)).output).toContain(
    "Accounts copied to PostgreSQL: 1",
  );

  const after = await launch(["serve"], settings);
  for (const id of [liftId, waitingId]) await expectIntact(after, session, id);
  const newId = await submitLift(clientOf(after, session), { video });
  const arrivals = await queryOnce(settings.DATABASE_URL, "select id from lifts order by arrival");
  expect(arrivals).toEqual([liftId, waitingId, newId].map((id) => ({ id })));
  expect((await runCommand(["move-data"], settings)).output).toMatch(/already has accounts/);
});
