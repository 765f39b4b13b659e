import { randomUUID } from "node:crypto";

import { API, LIMITS } from "@sidejudge/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { newLift } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";
import { chunkForms } from "../../../../test/server/takes";

const server = await serverForFile();

const filesOf = (id: string) => [...server.storage.files.keys()].filter((key) => key.includes(id));

/** Stored on its side, as phones do: red on the left, which is the top once it is upright. */
function photo() {
  return sharp({ create: { width: 500, height: 800, channels: 3, background: "red" } })
    .extend({ right: 500, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 0/1" } })
    .jpeg()
    .toBuffer();
}

describe("the profile", () => {
  test("opens the community once name, sex, bodyweight and country are given", async () => {
    const newcomer = await server.newcomer();
    await newcomer.call(API.updateMe, { body: { displayName: "  Mira   Voss ", sex: "Female" } });
    expect((await newcomer.send(API.getFeed)).status).toBe(403);

    const user = await newcomer.call(API.updateMe, {
      body: { bodyweightKg: 62.4, country: " de ", town: " " },
    });

    expect(user).toMatchObject({
      onboarded: true,
      displayName: "Mira Voss",
      sex: "female",
      country: "DE",
      town: null,
    });
    expect((await newcomer.send(API.getFeed)).status).toBe(200);
  });

  test("has a name that nobody else can take in another case", async () => {
    const [holder, other] = [await server.athlete({ displayName: "Jörg" }), await server.athlete()];
    const body = { displayName: "JÖRG" };

    expect((await other.send(API.updateMe, { body })).error?.fields).toEqual({
      displayName: "That display name is taken. Choose another.",
    });
    expect(await holder.call(API.updateMe, { body })).toMatchObject(body);
  });

  test("changes one alert at a time", async () => {
    const athlete = await server.athlete({ alerts: { follow: false, comment: false } });
    const { alerts } = await athlete.call(API.updateMe, { body: { alerts: { comment: true } } });

    expect(alerts).toMatchObject({ follow: false, comment: true, reaction: true });
  });

  test("cannot make its owner a moderator, or name a gym that does not exist", async () => {
    const athlete = await server.athlete();
    const promoted = await athlete.send(API.updateMe, { body: { isModerator: true } });
    const moved = await athlete.send(API.updateMe, { body: { gymId: randomUUID() } });

    expect(promoted.body.isModerator).toBe(false);
    expect(moved.error?.fields).toHaveProperty("gymId");
  });
});

describe("an avatar", () => {
  test("is made square and upright, and loses its place", async () => {
    const athlete = await server.athlete();
    const file = await photo();
    const { avatarUrl } = await athlete.call(API.setAvatar, { form: { file } });

    const served = sharp(await (await fetch(server.url + avatarUrl)).arrayBuffer());
    const { width, height, exif } = await served.metadata();
    expect((await sharp(file).metadata()).exif).toBeDefined();
    expect({ width, height, exif }).toEqual({ width: 384, height: 384 });
    const [topRightRed] = await served
      .extract({ left: 383, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(200);
  });

  test("leaves no file behind when it is replaced or removed", async () => {
    const athlete = await server.athlete();
    const form = { file: await photo() };
    await athlete.call(API.setAvatar, { form });
    const { avatarUrl } = await athlete.call(API.setAvatar, { form });
    await server.finishJobs();
    expect(filesOf(athlete.id)).toHaveLength(1);
    expect((await fetch(server.url + avatarUrl)).status).toBe(200);

    expect((await athlete.call(API.removeAvatar)).avatarUrl).toBeNull();
    await server.finishJobs();
    expect(filesOf(athlete.id)).toEqual([]);
  });

  test.each([
    ["no file", undefined, /JPEG, PNG or WebP/],
    ["an empty file", Buffer.alloc(0), /JPEG, PNG or WebP/],
    [
      "an SVG",
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      /JPEG/,
    ],
    ["too large a file", Buffer.alloc(LIMITS.imageBytes + 1), /at most 12 MB/],
  ])("cannot be %s", async (_, file, message) => {
    const athlete = await server.athlete();

    expect((await athlete.send(API.setAvatar, { form: { file } })).error?.message).toMatch(message);
  });
});

describe("deleting the account", () => {
  test("hides it and ends its sign-ins and sockets at once, and frees its name and address", async () => {
    const [leaver, other] = [
      await server.athlete({ displayName: "Leaver" }),
      await server.athlete(),
    ];
    const { id } = await server.scoredLift(leaver, { discipline: "ohp" });
    const { videoUrl } = await other.call(API.getLift, { params: { id } });
    const socket = await leaver.openSocket();

    await leaver.call(API.deleteAccount);

    expect(await socket.closed).toBe(4401);
    expect((await leaver.send(API.getMe)).status).toBe(401);
    expect((await other.send(API.getLift, { params: { id } })).status).toBe(404);
    expect((await fetch(server.url + videoUrl)).status).toBe(404);
    expect((await other.call(API.getLeaderboard, { query: { discipline: "ohp" } })).items).toEqual(
      [],
    );
    expect((await other.send(API.updateMe, { body: { displayName: "Leaver" } })).status).toBe(200);
    const body = { email: leaver.user.email, password: "a fresh start" };
    expect((await server.signedOut.call(API.signUp, { body })).user.id).not.toBe(leaver.id);
  });

  test("purges every row and file of it, and none of anyone else's", async () => {
    const [leaver, friend] = [await server.athlete(), await server.athlete()];
    const onFriendsLift = { params: { id: (await server.scoredLift(friend)).id, kind: "fire" } };
    await server.finishJobs();
    const filesBefore = [...server.storage.files.keys()];

    await server.scoredLift(leaver);
    const { id } = await leaver.call(API.createLift, { body: newLift() });
    const [form] = chunkForms({ video: Buffer.alloc(LIMITS.chunkBytes + 1) });
    await leaver.call(API.uploadChunk, { params: { id }, form });
    await leaver.call(API.setAvatar, { form: { file: await photo() } });
    await leaver.call(API.createGym, { body: { name: "Iron Hall", town: "Kiel", country: "DE" } });
    await leaver.call(API.follow, { params: { id: friend.id } });
    await leaver.call(API.react, onFriendsLift);
    await leaver.call(API.addComment, { ...onFriendsLift, body: { body: "Strong" } });
    await leaver.call(API.sendMagicLink, { body: { email: leaver.user.email } });

    await leaver.call(API.deleteAccount);
    await server.finishJobs();

    const { db } = server.ctx;
    const tables = await db.execute("select tablename from pg_tables where schemaname = 'public'");
    for (const { tablename } of tables.rows) {
      const { rows } = await db.execute(`select * from ${tablename}`);
      expect(JSON.stringify(rows), String(tablename)).not.toContain(leaver.id);
    }
    expect([...server.storage.files.keys()]).toEqual(filesBefore);
  });
});
