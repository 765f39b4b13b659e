import { API } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import { encodeLandmarks } from "@/features/queue/machine/landmarksFile";
import { partPaths } from "@/features/queue/machine/takeRecord";
import { ApiError } from "@/services/api/errors";

import { type Phone, type Recording, UNSAVED_FRAMES } from "./phone";
import {
  chunkOf,
  drain,
  relaunch,
  requests,
  runUntil,
  sceneForFile,
  takeIn,
  unharmed,
} from "./scene";
import { RELEASES } from "../releases";
import { verdictWith } from "../server/scripted-judge";
import { eventually } from "../services/processes";

const { judging, lifterWithPhone, server } = await sceneForFile();

function expectStored({ disk, takes }: Phone, { video, track }: Recording, frames = track.frames) {
  const paths = partPaths(takes[0]!.localVideoPath);
  expect(disk.bytesAt(paths.video)).toBe(video);
  expect(disk.bytesAt(paths.landmarks).toString()).toBe(encodeLandmarks(frames));
}

describe("keeping a take", () => {
  it("offers a take again after the app is killed at the preview, and sends nothing", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    const provisional = verdictWith({ score: 91 });
    await phone.record(recording);
    await phone.queue.annotate(recording.lift.id, { provisional, thumbnailUri: null });
    await relaunch(phone);

    expect(phone.takes).toMatchObject([{ status: "draft", lift: recording.lift, provisional }]);
    expect(phone.disk.bytesAt(phone.takes[0]!.localVideoPath)).toBe(recording.video);
    expect(requests(phone)).toEqual([]);
  });

  it("has the video and all but the last landmarks after a kill as the camera stops", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    const { frames, ...frameSize } = recording.track;
    await phone.roll(recording);
    expect(phone.takes).toEqual([]);
    await relaunch(phone);

    expect(phone.takes).toMatchObject([{ status: "draft", lift: recording.lift, frameSize }]);
    expectStored(phone, recording, frames.slice(0, -UNSAVED_FRAMES));
  });

  it.each([
    ["files.adopt", -UNSAVED_FRAMES],
    ["storage.write", -UNSAVED_FRAMES],
    ["files.writeText", undefined],
  ])("has a browser's video and landmarks after a kill straight after %s", async (step, end) => {
    const { phone } = await lifterWithPhone();
    const recording = { ...phone.film(), videoUri: "blob:take" };
    await phone.roll(recording);
    phone.intercept = ({ name }, run) => run().finally(() => name === step && phone.kill());
    void phone.queue.keep(recording);
    await eventually(() => !phone.alive);
    phone.intercept = unharmed;
    await relaunch(phone);

    expectStored(phone, recording, recording.track.frames.slice(0, end));
  });

  it("forgets a take that was killed before it had a video", async () => {
    const { phone } = await lifterWithPhone();
    await phone.roll({ ...phone.film(), videoUri: "blob:take" });
    phone.disk.contents.delete("blob:take");
    await relaunch(phone);

    expect([phone.takes, phone.disk.records.size, phone.disk.contents.size]).toEqual([[], 0, 0]);
  });

  it("keeps a take during which another tab was opened", async () => {
    const { phone } = await lifterWithPhone();
    const recording = { ...phone.film(), videoUri: "blob:take" };
    await phone.roll(recording);
    const { state } = phone.openTab();
    await eventually(() => state.getState().loaded);
    expect(state.getState().takes).toEqual([]);
    await phone.queue.keep(recording);
    await relaunch(phone);

    expectStored(phone, recording);
  });

  it("keeps a take that filled the disk, and finds its landmarks again at Submit", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    const recording = phone.film();
    await phone.roll(recording);
    phone.disk.full = true;
    await phone.queue.keep(recording);
    await relaunch(phone);
    expect(phone.takes).toMatchObject([{ status: "draft" }]);
    phone.disk.full = false;
    await phone.queue.submit(recording.lift.id, { saveToPhotos: false });

    expectStored(phone, recording, recording.track.frames.slice(0, -UNSAVED_FRAMES));
  });

  it("films without room for the record, so that keeping the take can be repeated", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    phone.disk.full = true;
    await phone.roll(recording);
    await expect(phone.queue.keep(recording)).rejects.toThrow("No space");
    phone.disk.full = false;
    await phone.queue.keep(recording);

    expectStored(phone, recording);
  });

  it.each(RELEASES)("opens a take of $version whole, and sends it", async (release) => {
    const { athlete, phone } = await lifterWithPhone({ online: false });
    const record = JSON.parse(release.read("take.json"));
    const take = { ...record.take, userId: athlete.id };
    phone.disk.records.set(take.lift.id, JSON.stringify({ ...record, take }));
    phone.disk.contents
      .set(take.localVideoPath, phone.film().video)
      .set(`${take.localVideoPath}.jpg`, Buffer.from("a picture"))
      .set(`${take.localVideoPath}.json`, Buffer.from("[]"));
    await relaunch(phone);
    expect(phone.takes).toMatchObject([take]);

    phone.setOnline(true);
    await drain(phone);

    expect(phone.scored).toMatchObject([take.lift]);
    const parts = requests(phone).flatMap((request) => chunkOf(request)?.part ?? []);
    expect(parts.sort()).toEqual(["landmarks", "thumbnail", "video"]);
  });

  it("leaves alone a record that it cannot read, and sends the others", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    const unreadable = new Map([
      ["newer", JSON.stringify({ version: 2, take: {} })],
      ["torn", '{"version":1,"ta'],
    ]);
    unreadable.forEach((record, id) => phone.disk.records.set(id, record));
    await phone.submit();
    phone.online = true;
    await relaunch(phone);
    await runUntil(phone, () => phone.takes.length === 0);

    expect(phone.scored).toHaveLength(1);
    expect(phone.disk.records).toEqual(unreadable);
  });
});

describe("sending", () => {
  it("stays local offline, sends on reconnect, and keeps its copy until the score", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    const id = await phone.submit();
    phone.clock.advance(86_400_000);
    await eventually(() => phone.disk.photos.length === 1);
    expect(phone.takes).toMatchObject([{ status: "local", attempts: 0 }]);
    expect(requests(phone)).toEqual([]);

    phone.setOnline(true);
    const { localVideoPath } = await takeIn(phone, "analysing");
    expect(phone.disk.contents.has(localVideoPath)).toBe(true);
    await drain(phone);

    expect(phone.scored).toMatchObject([{ id, status: "scored", formScore: 82 }]);
    expect(phone.disk.contents.size).toBe(0);
  });

  it("makes one lift, analysis and notification when the last chunk's reply is lost", async () => {
    const { athlete, phone, liftsOnServer } = await lifterWithPhone();
    phone.intercept = async ({ name }, run) => {
      const reply = await run();
      if (name === "server.upload" && "videoKey" in Object(reply)) throw new ApiError("timeout");
      return reply;
    };
    await phone.submit();
    await takeIn(phone, "failed");
    await drain(phone);

    expect(await liftsOnServer()).toMatchObject([{ status: "scored" }]);
    expect(judging).toHaveBeenCalledOnce();
    expect((await athlete.call(API.listNotifications)).items).toMatchObject([{ type: "analysis" }]);
  });

  it("submits once for two taps, and resumes from 60% after a cut", async () => {
    const { phone, liftsOnServer } = await lifterWithPhone();
    const recording = phone.film({}, { chunks: 10 });
    const { id } = recording.lift;
    const uploaded = () => phone.queue.state.getState().uploaded[id] ?? 0;
    phone.intercept = async (step, run) => {
      if ((chunkOf(step)?.index ?? 0) >= 6) await eventually(() => !phone.online);
      return run();
    };
    await phone.record(recording);
    await Promise.all([1, 2].map(() => phone.queue.submit(id, { saveToPhotos: true })));
    await eventually(() => uploaded() > 0.59);
    phone.setOnline(false);
    await relaunch(phone);
    expect(phone.takes).toMatchObject([{ status: "uploading", attempts: 0 }]);

    phone.steps.length = 0;
    phone.intercept = unharmed;
    phone.setOnline(true);
    await drain(phone);

    const resent = requests(phone).flatMap((step) => chunkOf(step) ?? []);
    expect(resent.map(({ part, index }) => `${part} ${index}`)).toEqual([
      "video 6",
      "video 7",
      "video 8",
      "video 9",
      "landmarks 0",
    ]);
    expect(await liftsOnServer()).toHaveLength(1);
    expect(phone.disk.photos).toHaveLength(1);
  });

  it("stays signed in with its queue when opened offline with an expired token", async () => {
    const { athlete, phone } = await lifterWithPhone({ online: false });
    await phone.submit();
    server.advanceClock(86_400_000);
    await relaunch(phone);
    expect(phone.session).toBe(athlete);
    expect(phone.takes).toMatchObject([{ status: "local" }]);

    phone.setOnline(true);
    await drain(phone);
    expect(phone.scored).toHaveLength(1);
    expect(phone.session?.accessToken).not.toBe(athlete.accessToken);
  });

  it("keeps a take through a sign-out, and from every other account", async () => {
    const { athlete, phone, liftsOnServer } = await lifterWithPhone({ online: false });
    await phone.submit();
    phone.session = await server.athlete();
    phone.online = true;
    await relaunch(phone);
    await phone.queue.forgetAll();
    expect(phone.takes).toEqual([]);
    expect(requests(phone)).toEqual([]);

    phone.session = athlete;
    await relaunch(phone);
    await drain(phone);
    expect(await liftsOnServer()).toHaveLength(1);
  });

  it("sends each chunk once from two tabs", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    await phone.submit(phone.film({}, { chunks: 3 }));
    phone.setOnline(true);
    phone.openTab();
    await drain(phone);

    expect(requests(phone).filter(chunkOf)).toHaveLength(4);
    expect(phone.disk.photos).toHaveLength(1);
  });

  it("sends on a full disk, and so frees it", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    await phone.submit();
    await eventually(() => !phone.takes[0]!.photosPending);
    phone.disk.full = true;
    phone.setOnline(true);
    await drain(phone);

    expect(phone.scored).toHaveLength(1);
  });

  it("polls every 3 s without the socket, and seldom with it", async () => {
    const { phone } = await lifterWithPhone();
    phone.intercept = async ({ name }, run) =>
      name === "server.read" ? { ...Object(await run()), status: "analysing" } : run();
    const id = await phone.submit();
    expect(await eventually(() => phone.clock.nextWaitMs())).toBe(3000);
    phone.queue.setConnectivity({ online: true, socketOpen: true });
    expect(await eventually(() => phone.clock.nextWaitMs())).toBe(30_000);

    await server.finishJobs();
    phone.intercept = unharmed;
    phone.queue.wake(id);
    await eventually(() => phone.scored.length === 1);
  });
});
