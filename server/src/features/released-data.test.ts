import { API, poseTrackSchema } from "@sidejudge/core";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { describe, expect, test } from "vitest";

import { openUpgradedData, RELEASES } from "../../../test/releases";
import { newLift } from "../../../test/server";
import { createClient } from "../../../test/server/client";
import { ON_POSTGRES } from "../../../test/server/database";
import { serverForFile } from "../../../test/server/suite";
import { chunkForms } from "../../../test/server/takes";
import { MIGRATIONS_DIR } from "../paths";

const liftNumber = (digit: number) => ({ id: `00000000-0000-4000-8000-00000000000${digit}` });
const SCORED = liftNumber(1);
const HALF_SENT = liftNumber(3);
const QUEUED = liftNumber(4);
const DELETED = liftNumber(5);

describe.each(RELEASES)("the data of $version", async (release) => {
  const server = await serverForFile({ openData: (log) => openUpgradedData(release, log) });
  server.advanceClock(Date.parse(release.storedAt) - Date.now());
  const { db } = server.ctx;
  const { accessToken } = await server.signedOut.call(API.logIn, { body: release.credentials });
  const owner = createClient(server.url, () => accessToken);
  const get = (path: string | null) =>
    fetch(server.url + path, { headers: { Authorization: `Bearer ${accessToken}` } });
  const answers = release.read("answers.jsonl").trim().split("\n");

  test("was made by migrations that are unchanged", () => {
    const today = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ hash }) => hash);
    expect(today.slice(0, release.migrations.length)).toEqual(release.migrations);
  });

  test.skipIf(ON_POSTGRES)("is of the one major version that PGlite opens", async () => {
    const major = "select current_setting('server_version_num')::int / 10000 as major";
    expect((await db.execute(major)).rows).toEqual([{ major: release.embeddedPostgres }]);
  });

  test("keeps its user signed in", async () => {
    const body = { refreshToken: release.refreshToken };
    expect((await server.signedOut.send(API.refreshSession, { body })).status).toBe(200);
  });

  test.each(answers.map((line) => JSON.parse(line)))("answers %s as then", async (path, then) => {
    const now = await (await get(path)).text();
    expect(JSON.parse(now.replace(/\?token=[^"]+/g, ""))).toMatchObject(then);
  });

  test("has its video, thumbnail and track", async () => {
    const lift = await owner.call(API.getLift, { params: SCORED });
    const track = await owner.call(API.getLiftTrack, { params: SCORED });
    const stored = (name: string) => release.media.get(`lifts/${lift.id}/${name}`);
    const served = async (url: string | null) => Buffer.from(await (await get(url)).arrayBuffer());

    expect(await served(lift.videoUrl)).toEqual(stored("video.mp4"));
    expect(await served(lift.thumbUrl)).toEqual(stored("thumb.jpg"));
    expect(poseTrackSchema.parse(track)).toMatchObject(JSON.parse(String(stored("track.json"))));
  });

  test("keeps a deleted lift's id taken", async () => {
    expect((await owner.send(API.createLift, { body: newLift(DELETED) })).status).toBe(409);
  });

  test("has its waiting jobs and its half-sent upload finished", async () => {
    // The two have the same video, so only the first gets the badge.
    await server.finishJobs();
    const video = release.media.get(`lifts/${SCORED.id}/video.mp4`)!;
    const form = chunkForms({ video, landmarks: Buffer.from("[]") }).at(-1);
    await owner.call(API.uploadChunk, { params: HALF_SENT, form });
    await server.finishJobs();

    expect((await owner.call(API.listRecords)).items).toMatchObject([QUEUED, HALF_SENT]);
    expect((await owner.call(API.getLeaderboard)).own).toMatchObject({ rank: 1, lifts: [QUEUED] });
    expect((await db.execute("select from board_counts where athletes < 0")).rows).toEqual([]);
    expect((await db.execute("select from users where deleted_at is not null")).rows).toEqual([]);
  });

  test("keeps its verdict through a correction", async () => {
    const { verdict } = await owner.call(API.getLift, { params: SCORED });
    const corrected = await owner.call(API.updateLift, { params: SCORED, body: { reps: 1 } });

    const conditions = verdict?.conditions.map(({ id, met }) => ({ id, met }));
    expect(corrected.verdict).toMatchObject({ ...verdict, conditions });
  });
});
