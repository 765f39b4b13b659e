import { API, type NewLift } from "@sidejudge/core";
import { describe, expect, it } from "vitest";

import { describeTake } from "@/features/queue/describeTake";
import { decodeTake, encodeTake } from "@/features/queue/machine/takeRecord";
import { ApiError } from "@/services/api/errors";

import type { Interceptor } from "./phone";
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
import { eventually } from "../services/processes";

const { judging, lifterWithPhone, server } = await sceneForFile();

const serverDown: Interceptor = ({ name }, run) =>
  name.startsWith("server.") ? Promise.reject(new ApiError("server", 503)) : run();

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

  it("never runs out of retries while each try stores a chunk, even if no reply arrives", async () => {
    const { phone } = await lifterWithPhone();
    const attempts: number[] = [];
    phone.intercept = async (step, run) => {
      const reply = await run();
      if (step.name !== "server.upload" || !chunkOf(step)) return reply;
      attempts.push(phone.takes[0]!.attempts);
      throw new ApiError("timeout");
    };
    await phone.submit(phone.film({}, { chunks: 7 }));
    await drain(phone);

    expect(attempts).toEqual([0, 1, 1, 1, 1, 1, 1, 1]);
    expect(phone.scored).toHaveLength(1);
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
    const stored = decodeTake(encodeTake(phone.takes[0]!))!;
    const shown = describeTake(stored, { online: true, uploaded: 1, analysed: null, nowMs: 0 });
    expect(shown.status).toBe("Analysis failed");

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

  it("is not tried for ever on a full disk", async () => {
    const { phone } = await lifterWithPhone();
    phone.photosAllowed = false;
    phone.intercept = ({ name }, run) => {
      phone.disk.full ||= name === "photos.save";
      return run();
    };
    await phone.submit();
    await drain(phone);

    expect(phone.scored).toHaveLength(1);
  });

  it("is left out where the setting is off", async () => {
    const { phone } = await lifterWithPhone();
    const recording = phone.film();
    await phone.record(recording);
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

  it("makes room on a full disk", async () => {
    const { phone } = await lifterWithPhone({ online: false });
    const id = await phone.submit();
    phone.intercept = (_step, run) => {
      phone.disk.full = phone.disk.contents.size > 0;
      return run();
    };
    await phone.queue.discard(id);

    expect([phone.disk.records.size, phone.disk.contents.size]).toEqual([0, 0]);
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
