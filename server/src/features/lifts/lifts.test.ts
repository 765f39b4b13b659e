import { randomUUID } from "node:crypto";

import { API, RAISED_AFTER_POSTING } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import { moveStatus } from "./repository";
import { type Member, newLift, tinyVideo, uploadTake } from "../../../../test/server";
import { everyPage, idsOf, on } from "../../../../test/server/pages";
import { EMPTY_TRACK, verdictWith } from "../../../../test/server/scripted-judge";
import { serverForFile } from "../../../../test/server/suite";
import { liftKeys } from "../../services/storage/keys";
import { recordVerdict } from "../standing/outcomes";

const server = await serverForFile();

function score(liftId: string, verdict = verdictWith({})) {
  return server.ctx.db.transaction(async (tx) => {
    await moveStatus(tx, liftId, "uploading");
    await moveStatus(tx, liftId, "analysing");
    return recordVerdict(server.ctx, tx, liftId, { verdict, videoFingerprint: liftId });
  });
}

describe("logging a lift", () => {
  it("computes DOTS and class, and keeps the lift private", async () => {
    const owner = await server.athlete();
    expect(await owner.call(API.createLift, { body: newLift() })).toMatchObject({
      dots: 135.02,
      weightClass: "83",
      status: "local",
      visibility: "private",
      verdict: null,
    });
  });

  it("changes nothing on a repeat, also a simultaneous one", async () => {
    const owner = await server.athlete();
    const body = newLift();
    await Promise.all([body, body].map(() => owner.call(API.createLift, { body })));
    await owner.call(API.createLift, { body: { ...body, weightKg: 300 } });
    expect(await everyPage(owner, API.listAthleteLifts, on(owner))).toMatchObject([
      { weightKg: 200 },
    ]);
  });

  it("refuses another athlete's id, and an unknown gym", async () => {
    const { id } = await server.scoredLift(await server.athlete(), { visibility: "private" });
    const other = await server.athlete();
    expect((await other.send(API.createLift, { body: newLift({ id }) })).status).toBe(409);
    const { error } = await other.send(API.createLift, { body: newLift({ gymId: randomUUID() }) });
    expect(error?.fields).toEqual({ gymId: "That gym was not found." });
  });

  it.each(["2025-01-06T23:30:00-08:00", "2025-01-07T00:15:00.250+05:45", "2025-01-06T12:00:00Z"])(
    "keeps the lifter's own date and offset, however late it arrives: %s",
    async (recordedAt) => {
      const owner = await server.athlete();
      expect(await server.scoredLift(owner, { recordedAt })).toMatchObject({ recordedAt });
      const { points } = await owner.call(API.getProgress, { query: { discipline: "squat" } });
      expect(points).toMatchObject([{ recordedAt }]);
    },
  );

  it.each(["0000-01-01T00:00:00Z", "1970-01-01T00:03:00Z", "9999-12-31T23:59:59-23:59"])(
    "dates a lift by its arrival where the device's clock says %s",
    async (recordedAt) => {
      const owner = await server.athlete();
      const before = Date.now();
      const lift = await owner.call(API.createLift, { body: newLift({ recordedAt }) });
      expect(Date.parse(lift.recordedAt)).toBeGreaterThanOrEqual(before);
      expect(Date.parse(lift.recordedAt)).toBeLessThanOrEqual(Date.parse(lift.createdAt));
    },
  );
});

describe("scoring and posting", () => {
  it("stores a verdict once, and gives it back whole", async () => {
    const owner = await server.athlete();
    const lift = await owner.call(API.createLift, { body: newLift({ reps: 3 }) });
    const { reps, feedback, score: formScore } = verdictWith({ reps: 3 });
    expect(await score(lift.id, verdictWith({ reps: 3 }))).toBe(true);
    expect(await score(lift.id, verdictWith({ score: 10 }))).toBe(false);
    expect(await owner.call(API.getLift, on(lift))).toMatchObject({
      formScore,
      isPR: true,
      verdict: { reps, feedback, verified: true },
    });
  });

  it("shows a lift that was made public early only once it is scored", async () => {
    const [owner, stranger] = [await server.athlete(), await server.athlete()];
    const lift = await owner.call(API.createLift, { body: newLift() });
    await owner.call(API.updateLift, { ...on(lift), body: { visibility: "public" } });
    expect((await stranger.send(API.getLift, on(lift))).status).toBe(404);
    expect((await owner.send(API.getLiftTrack, on(lift))).status).toBe(404);
    await score(lift.id);
    expect((await stranger.call(API.getLift, on(lift))).postedAt).not.toBeNull();
  });

  it("tells only the owner that a lift is a PR", async () => {
    const lift = await server.scoredLift(await server.athlete());
    const stranger = await server.athlete();
    expect([lift.isPR, (await stranger.call(API.getLift, on(lift))).isPR]).toEqual([true, false]);
    expect(await stranger.call(API.getLiftTrack, on(lift))).toEqual(EMPTY_TRACK);
  });

  it("leaves the record with the earlier of two equal lifts, whichever arrives first", async () => {
    const owner = await server.athlete();
    await server.scoredLift(owner, { recordedAt: "2025-03-02T10:00:00Z" });
    const earlier = await server.scoredLift(owner, { recordedAt: "2025-03-01T10:00:00Z" });
    await server.scoredLift(owner, { recordedAt: "2025-03-03T10:00:00Z" });
    expect(idsOf(await everyPage(owner, API.listRecords))).toEqual([earlier.id]);
  });
});

describe("correcting a lift", () => {
  it("moves the PR, DOTS and rank when 250 becomes 150", async () => {
    const owner = await server.athlete({ town: "Typo" });
    await server.scoredLift(await server.athlete({ town: "Typo" }), { weightKg: 220 });
    const honest = await server.scoredLift(owner, { weightKg: 200 });
    const typo = await server.scoredLift(owner, { weightKg: 250 });
    const ownRow = async () =>
      (await owner.call(API.getLeaderboard, { query: { town: "Typo" } })).own;
    expect(await ownRow()).toMatchObject({ rank: 1, weightKg: 250 });

    const corrected = await owner.call(API.updateLift, { ...on(typo), body: { weightKg: 150 } });
    expect(corrected).toMatchObject({ dots: 101.26, isPR: false });
    expect((await owner.call(API.getLift, on(honest))).isPR).toBe(true);
    expect(await ownRow()).toMatchObject({ rank: 2, weightKg: 200, dots: 135.02 });
  });

  it("goes upwards only until the lift is first posted", async () => {
    const owner = await server.athlete();
    const lift = await server.scoredLift(owner, { visibility: "private" });
    const patch = (body: object) => owner.send(API.updateLift, { ...on(lift), body });
    expect((await patch({ weightKg: 210, visibility: "followers" })).body.weightKg).toBe(210);
    await patch({ visibility: "private" });
    expect((await patch({ weightKg: 211 })).error?.fields).toEqual({
      weightKg: RAISED_AFTER_POSTING,
    });
    expect((await patch({ reps: 2 })).error?.fields).toEqual({ reps: RAISED_AFTER_POSTING });
    expect((await patch({ weightKg: 210, caption: " " })).body.caption).toBeNull();
  });

  it("decides the badge again when the rep count changes", async () => {
    const owner = await server.athlete();
    await server.scoredLift(owner, { reps: 3, weightKg: 100 });
    const lift = await server.scoredLift(owner, { reps: 2, visibility: "private" });
    const claim = (reps: number) => owner.call(API.updateLift, { ...on(lift), body: { reps } });
    expect(await claim(3)).toMatchObject({ verified: false, isPR: true });
    expect(await claim(2)).toMatchObject({ verified: true, isPR: true });
    expect(await everyPage(owner, API.listRecords)).toMatchObject([{ reps: 2 }, { weightKg: 100 }]);
  });

  it("gives no badge for reps that were claimed while the video was being judged", async () => {
    const owner = await server.athlete();
    const lift = await owner.call(API.createLift, { body: newLift({ reps: 1 }) });
    await owner.call(API.updateLift, { ...on(lift), body: { reps: 5 } });
    await score(lift.id, verdictWith({ reps: 1 }));
    expect((await owner.call(API.getLift, on(lift))).verified).toBe(false);
  });
});

describe("deleting a lift", () => {
  it("removes it with its files, passes the PR on, and keeps its id taken", async () => {
    const owner = await server.athlete({ town: "Gone" });
    const lighter = await server.scoredLift(owner, { weightKg: 180 });
    const lift = await server.scoredLift(owner);
    await owner.call(API.addComment, { ...on(lift), body: { body: "Heavy" } });
    await owner.call(API.deleteLift, on(lift));
    await server.finishJobs();

    const query = { town: "Gone", scope: "discover" };
    expect(idsOf(await everyPage(owner, API.getFeed, { query }))).toEqual([lighter.id]);
    expect(idsOf(await everyPage(owner, API.listRecords))).toEqual([lighter.id]);
    expect(await everyPage(owner, API.getLeaderboard, { query })).toMatchObject([
      { weightKg: 180 },
    ]);
    expect(await server.storage.size(liftKeys(lift.id).videoKey)).toBeNull();
    expect((await owner.send(API.createLift, { body: newLift({ id: lift.id }) })).status).toBe(409);
    expect((await owner.send(API.getLift, on(lift))).status).toBe(404);
  });

  it("does not free its video for another badge, nor does deleting the account", async () => {
    const video = await tinyVideo();
    async function submit(athlete: Member) {
      const lift = await athlete.call(API.createLift, { body: newLift() });
      await uploadTake(athlete, lift.id, { video });
      await server.finishJobs();
      return athlete.call(API.getLift, on(lift));
    }
    const owner = await server.athlete();
    const first = await submit(owner);
    expect(first.verified).toBe(true);

    await owner.call(API.deleteLift, on(first));
    expect(await submit(owner)).toMatchObject({ status: "scored", verified: false });
    await owner.call(API.deleteAccount);
    await server.finishJobs();
    expect(await submit(await server.athlete())).toMatchObject({
      status: "scored",
      verified: false,
    });
  });
});
