import { API, type NewLift } from "@sidejudge/core";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import type { LabelledChunk } from "@/features/queue/machine/ports";
import type { Take, TakeStatus } from "@/features/queue/types";
import { ApiError } from "@/services/api/errors";

import { createScriptedJudge, verdictWith } from "../server/scripted-judge";
import { serverForFile } from "../server/suite";
import { eventually } from "../services/processes";
import { type Interceptor, Phone } from "./phone";

const judge = createScriptedJudge();
const judging = vi.spyOn(judge, "judge");
const server = await serverForFile({ judge });

const unharmed: Interceptor = (_step, run) => run();
const serverDown: Interceptor = ({ name }, run) =>
  name.startsWith("server.") ? Promise.reject(new ApiError("server", 503)) : run();

async function lifterWithPhone({ online = true } = {}) {
  judging.mockReset();
  const athlete = await server.athlete();
  const phone = new Phone(server.url, athlete);
  phone.setOnline(online);
  onTestFinished(async () => {
    phone.kill();
    await server.finishJobs();
  });
  const liftsOnServer = async () =>
    (await athlete.call(API.listAthleteLifts, { params: { id: athlete.id } })).items;
  return { athlete, phone, liftsOnServer };
}

function takeIn(phone: Phone, status: TakeStatus): Promise<Take> {
  return eventually(() => phone.takes.find((take) => take.status === status));
}

async function relaunch(phone: Phone) {
  phone.launch();
  await eventually(() => phone.queue.state.getState().loaded);
}

/** Skips each wait that the queue sets, until the condition holds. */
function runUntil<T>(phone: Phone, condition: () => T) {
  return eventually(() => condition() || void phone.clock.advance(phone.clock.nextWaitMs() ?? 0));
}

const drain = (phone: Phone) => runUntil(phone, () => phone.disk.records.size === 0);
const requests = (phone: Phone) => phone.steps.filter(({ name }) => name.startsWith("server."));
const chunkOf = ({ args }: { args: unknown[] }) => args[2] as LabelledChunk | undefined;

describe("keeping a take", () => {
  it("offers a take again after the app is killed at the preview, and sends nothing", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    const provisional = verdictWith({ score: 91 });
    await phone.queue.keep(recording);
    await phone.queue.annotate(recording.lift.id, { provisional, thumbnailUri: null });
    await relaunch(phone);

    expect(phone.takes).toMatchObject([{ status: "draft", lift: recording.lift, provisional }]);
    expect(phone.disk.bytesAt(phone.takes[0]!.localVideoPath)).toBe(recording.video);
    expect(requests(phone)).toEqual([]);
  });

  it.each(["storage.write", "files.writeText", "files.adopt"])(
    "has the video after a kill straight after %s",
    async (lastStep) => {
      const { phone } = await lifterWithPhone();
      const recording = phone.film();
      phone.intercept = ({ name }, run) => run().finally(() => name === lastStep && phone.kill());
      void phone.queue.keep(recording);
      await eventually(() => !phone.alive);
      phone.intercept = unharmed;
      await relaunch(phone);

      expect(phone.disk.bytesAt(phone.takes[0]!.localVideoPath)).toBe(recording.video);
    },
  );

  it("leaves the recording where it is on a full disk, so that keeping it can be repeated", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    phone.disk.full = true;
    await expect(phone.queue.keep(recording)).rejects.toThrow("No space");
    phone.disk.full = false;
    await phone.queue.keep(recording);

    expect(phone.disk.bytesAt(phone.takes[0]!.localVideoPath)).toBe(recording.video);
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
    await phone.queue.keep(recording);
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

describe("failing", () => {
  it("retries after 5, 30, 120, 600 and 600 s, and then waits for the lifter", async () => {
    const { phone } = await lifterWithPhone();
    phone.intercept = serverDown;
    const id = await phone.submit();
    const waitsS = [];
    while (waitsS.length < 5) {
      const waitMs = await eventually(() => phone.clock.nextWaitMs());
      waitsS.push(waitMs / 1000);
      phone.clock.advance(waitMs);
    }
    await eventually(() => phone.takes[0]?.attempts === 6);
    phone.intercept = unharmed;
    await relaunch(phone);

    expect(waitsS).toEqual([5, 30, 120, 600, 600]);
    expect(phone.takes).toMatchObject([{ status: "failed", retryAtMs: null }]);
    expect(requests(phone)).toHaveLength(6);

    await phone.queue.retry(id);
    await drain(phone);
    expect(phone.scored).toHaveLength(1);
  });

  it("tries at once on a return to the app, without using up a retry", async () => {
    const { phone } = await lifterWithPhone();
    phone.intercept = serverDown;
    await phone.submit();
    await eventually(() => phone.clock.nextWaitMs());
    phone.clock.advance(1000);
    phone.queue.wake();

    expect(await eventually(() => phone.clock.nextWaitMs())).toBe(4000);
    expect(requests(phone)).toHaveLength(2);
    expect(phone.takes).toMatchObject([{ attempts: 1 }]);
  });

  it.each([
    ["a Wi-Fi portal's 403", new ApiError("refused", 403)],
    ["a 429", new ApiError("refused", 429, { code: "rate_limited", message: "Too many." })],
  ])("retries by itself after %s", async (_name, error) => {
    const { phone } = await lifterWithPhone();
    phone.intercept = ({ name }, run) => (name === "server.create" ? Promise.reject(error) : run());
    await phone.submit();

    expect((await takeIn(phone, "failed")).retryAtMs).toBe(phone.clock.nowMs() + 5000);
  });

  it("sends a chunk again that was damaged on the way", async () => {
    const { phone } = await lifterWithPhone();
    phone.intercept = (step, run) => {
      if (step.name === "server.upload")
        Object.assign(chunkOf(step) ?? {}, { sha256: "0".repeat(64) });
      return run();
    };
    await phone.submit();
    await takeIn(phone, "failed");
    phone.intercept = unharmed;
    await drain(phone);

    expect(phone.scored).toHaveLength(1);
  });

  it.each<[string, Partial<NewLift>, Buffer | undefined, RegExp]>([
    ["a weight out of range", { weightKg: 700 }, undefined, /between 1 and 600 kg/],
    ["a file that is no video", {}, Buffer.from("not a video"), /video/],
  ])("shows why %s is refused, keeps it, and sends the next", async (_name, lift, video, why) => {
    const { phone } = await lifterWithPhone();
    await phone.submit(phone.film(lift, { video }));
    const nextId = await phone.submit();
    await runUntil(phone, () => phone.takes.every(({ status }) => status === "failed"));

    expect(phone.takes).toMatchObject([{ lastError: expect.stringMatching(why), retryAtMs: null }]);
    expect(phone.disk.contents.has(phone.takes[0]!.localVideoPath)).toBe(true);
    expect(phone.scored).toMatchObject([{ id: nextId }]);
  });

  it("has an analysis that broke run again, without sending the video twice", async () => {
    const { phone } = await lifterWithPhone();
    judging.mockRejectedValue(new Error("The model crashed."));
    await phone.submit();
    await takeIn(phone, "analysing");
    await server.finishJobs();
    await runUntil(phone, () => phone.takes[0]?.status === "failed");
    judging.mockReset();
    await drain(phone);

    expect(phone.scored).toHaveLength(1);
    expect(requests(phone).filter(chunkOf)).toHaveLength(2);
  });
});

describe("Photos", () => {
  it("reports a refusal once, and still logs the lift", async () => {
    const { phone } = await lifterWithPhone();
    phone.photosAllowed = false;
    await phone.submit();
    await drain(phone);

    expect(phone.photosRefusals).toBe(1);
    expect(phone.scored).toHaveLength(1);
  });

  it("is left out where the setting is off", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    await phone.queue.keep(recording);
    await phone.queue.submit(recording.lift.id, { saveToPhotos: false });
    await drain(phone);

    expect(phone.disk.photos).toEqual([]);
  });

  it("gets the video even when the score arrives while its prompt is open", async () => {
    const { phone } = await lifterWithPhone();
    phone.intercept = async ({ name }, run) => {
      if (name === "photos.save") await eventually(() => phone.scored.length);
      return run();
    };
    await phone.submit();
    await drain(phone);

    expect(phone.disk.photos).toHaveLength(1);
  });
});

describe("discarding", () => {
  it("removes a take that never left the device, without a request", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    await phone.queue.discard(await phone.submit());
    phone.setOnline(true);
    await relaunch(phone);

    expect([phone.disk.records.size, phone.disk.contents.size]).toEqual([0, 0]);
    expect(requests(phone)).toEqual([]);
  });

  it("frees the files at once offline, and deletes the server's lift on reconnect", async () => {
    const { athlete, phone } = await lifterWithPhone();
    const id = await phone.submit();
    await takeIn(phone, "analysing");
    phone.setOnline(false);
    await phone.queue.discard(id);
    expect(phone.disk.contents.size).toBe(0);

    phone.online = true;
    await relaunch(phone);
    await drain(phone);
    expect((await athlete.send(API.getLift, { params: { id } })).status).toBe(404);
    expect(phone.scored).toEqual([]);
  });
});
