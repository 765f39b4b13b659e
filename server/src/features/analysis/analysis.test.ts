import { setTimeout as sleep } from "node:timers/promises";
import { inspect } from "node:util";

import { API, type Lift } from "@sidejudge/core";
import sharp from "sharp";
import { afterEach, describe, expect, test, vi } from "vitest";

import { type Member, newLift, tinyVideo, uploadTake } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";
import type { TakeFiles } from "../../../../test/server/takes";
import { eventually } from "../../../../test/services/processes";
import { standInFor } from "../../../../test/services/stand-in-program";

const server = await serverForFile({ settings: { ANALYSIS_THREADS: "1" } });
const { judge } = server.ctx.judge;
const video = await tinyVideo();
const keyless = await tinyVideo("-pix_fmt yuv420p -bsf:v noise=drop=key -f matroska".split(" "));

afterEach(() => vi.restoreAllMocks());

async function beginLift() {
  const athlete = await server.athlete();
  const params = { id: (await athlete.call(API.createLift, { body: newLift({ reps: 3 }) })).id };
  const read = () => athlete.call(API.getLift, { params });
  const upload = (take: TakeFiles = { video }) => uploadTake(athlete, params.id, take);
  const outcome = () => server.finishJobs().then(read);
  return { athlete, params, read, upload, outcome };
}

async function analyse(take: TakeFiles): Promise<Lift> {
  const { upload, outcome } = await beginLift();
  return upload(take).then(outcome);
}

async function download(path: string | null) {
  return Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
}

function whileJudging(event: () => unknown) {
  return vi.spyOn(server.ctx.judge, "judge").mockImplementationOnce(async (request) => {
    await event();
    return judge(request);
  });
}

function delayFirstProgress() {
  const { db } = server.ctx;
  const execute = db.execute.bind(db);
  const spy = vi.spyOn(db, "execute").mockImplementation(async (query) => {
    if (inspect(query).includes("analysis.progress")) {
      spy.mockRestore();
      await sleep(300);
    }
    return execute(query);
  });
}

describe("an analysis", () => {
  test("reports its progress and then its verdict over the socket, though a report is slow", async () => {
    const { athlete, params, upload, read } = await beginLift();
    const socket = await athlete.openSocket();
    delayFirstProgress();

    await upload();

    expect(await socket.next("analysis.done")).toMatchObject({ liftId: params.id, formScore: 82 });
    expect(socket.events.flatMap((event) => ("progress" in event ? event.progress : []))).toEqual([
      0, 0.5,
    ]);
    expect(await read()).toMatchObject({
      status: "scored",
      verified: true,
      verdict: { reps: { length: 3 } },
    });
    expect(await athlete.call(API.getLiftTrack, { params })).toMatchObject({ width: 720 });
  });

  test("gives the badge to only one of two lifts with the same video", async () => {
    const take = { video: await tinyVideo(["-vf", "hflip,format=yuv420p", "-f", "mp4"]) };

    const lifts = await Promise.all([analyse(take), analyse(take)]);

    expect(lifts.map((lift) => lift.verified).sort()).toEqual([false, true]);
    const copy = lifts.find((lift) => !lift.verified);
    expect(copy?.verdict?.conditions).toContainEqual(
      expect.objectContaining({ id: "original", met: false }),
    );
  });

  test("does not wait behind another lifter's backlog", async () => {
    const [busy, other] = [await server.athlete(), await server.athlete()];
    async function send(athlete: Member, reps: number) {
      const { id } = await athlete.call(API.createLift, { body: newLift({ reps }) });
      await uploadTake(athlete, id, { video });
    }
    const judging = whileJudging(async () => {
      for (const reps of [2, 3]) await send(busy, reps);
      await send(other, 10);
    });

    await send(busy, 1);
    await server.finishJobs();

    expect(judging.mock.calls.map(([request]) => request.claimedReps)).toEqual([1, 10, 2, 3]);
  });

  test("leaves the place out of the video and the thumbnail", async () => {
    const place = ["-metadata", "location=+52.5200+013.4050/", "-pix_fmt", "yuv420p", "-f", "mov"];
    const take = {
      video: await tinyVideo(place),
      thumbnail: await sharp({ create: { width: 90, height: 160, channels: 3, background: "red" } })
        .withExif({ IFD3: { GPSLatitude: "52/1 31/1 0/1" } })
        .jpeg()
        .toBuffer(),
    };

    const { videoUrl, thumbUrl } = await analyse(take);

    expect([take.video, await download(videoUrl)].map((file) => file.includes("+52.52"))).toEqual([
      true,
      false,
    ]);
    const { width, exif } = await sharp(await download(thumbUrl)).metadata();
    expect({ width, exif }).toEqual({ width: 90 });
  });

  test("takes a still from the video where the thumbnail is unreadable", async () => {
    const { thumbUrl } = await analyse({ video, thumbnail: Buffer.from("<script>") });

    expect(await sharp(await download(thumbUrl)).metadata()).toMatchObject({
      width: 72,
      height: 128,
    });
  });

  test("ends with an MP4 in place of a browser's WebM", async () => {
    const lift = await analyse({ video: await tinyVideo(["-c:v", "libvpx", "-f", "webm"]) });

    expect((await download(lift.videoUrl)).includes("avc1")).toBe(true);
    const files = [...server.storage.files.keys()].filter((key) => key.includes(lift.id));
    expect(files.map((key) => key.split("/")[2]).sort()).toEqual([
      "thumb.jpg",
      "track.json",
      "video.mp4",
    ]);
  });
});

describe("when something goes wrong", () => {
  test.each([
    ["no video", Buffer.from("a shopping list".repeat(99)), /not a video/],
    ["cut short", video.subarray(0, video.length / 2), /cut short/],
    ["without a key frame", keyless, /no video picture/],
  ])("a file that is %s fails with the cause, and for good", async (_, file, cause) => {
    const { athlete, params, upload, outcome } = await beginLift();
    await upload({ video: file });

    const failure = { message: expect.stringMatching(cause), retryable: false };
    expect(await outcome()).toMatchObject({ status: "failed", failure });
    expect((await athlete.send(API.retryAnalysis, { params })).status).toBe(409);
  });

  test("a judge that keeps breaking fails the lift, which a retry then scores", async () => {
    const { athlete, params, upload, outcome } = await beginLift();
    const broken = vi
      .spyOn(server.ctx.judge, "judge")
      .mockRejectedValue(new Error("Out of memory"));
    await upload();
    expect(await outcome()).toMatchObject({ status: "failed", failure: { retryable: true } });
    expect(broken).toHaveBeenCalledTimes(3);

    broken.mockRestore();
    await athlete.call(API.retryAnalysis, { params });

    expect(await outcome()).toMatchObject({ status: "scored", failure: null });
    expect((await athlete.call(API.retryAnalysis, { params })).status).toBe("scored");
  });

  test.each([
    ["surround sound", "-af aformat=cl=5.1(side) -c:a ac3 -c:v libvpx", true],
    ["damaged sound", "-c:a ac3 -bsf:a noise=1 -pix_fmt yuv420p", false],
    ["damaged sound and an old codec", "-c:a aac -bsf:a noise=1 -c:v mpeg4", false],
  ])("a video with %s is judged once, and plays", async (_, options, hasSound) => {
    const judging = vi.spyOn(server.ctx.judge, "judge");
    const output = `-f lavfi -i sine=d=1 ${options} -f matroska`.split(" ");

    const { status, videoUrl } = await analyse({ video: await tinyVideo(output) });

    expect([status, judging.mock.calls.length]).toEqual(["scored", 1]);
    const served = await download(videoUrl);
    expect([served.includes("avc1"), served.includes("mp4a")]).toEqual([true, hasSound]);
  });

  test("a remux that keeps breaking stops the judge, and fails the lift with its take kept", async () => {
    const { athlete, params, upload, outcome } = await beginLift();
    const endless = vi.spyOn(server.ctx.judge, "judge").mockImplementation(async (request) => {
      await sleep(60_000, null, { signal: request.signal });
      return judge(request);
    });
    await standInFor("ffmpeg", "echo 'No space left on device' >&2; exit 1");
    await upload();
    expect(await outcome()).toMatchObject({ status: "failed", failure: { retryable: true } });
    expect(endless).toHaveBeenCalledTimes(3);

    endless.mockRestore();
    vi.unstubAllEnvs();
    await athlete.call(API.retryAnalysis, { params });

    expect((await outcome()).status).toBe("scored");
  });

  test("a video that cannot be converted is soon left as it was recorded", async () => {
    const take = { video: await tinyVideo(["-c:v", "libvpx", "-f", "webm"]) };
    await standInFor("ffmpeg", `case "$*" in *libx264*) exit 1;; esac; exec "$REAL" "$@"`);

    const { id, videoKey } = await analyse(take);

    expect(videoKey).toMatch(/recording\.webm$/);
    const failures = server.logs.filter((line) => line.includes(id) && line.includes('"err"'));
    expect(failures).toHaveLength(3);
  });

  test("a storage outage is waited out, and the lifter is told once", async () => {
    const { athlete, params, upload, outcome } = await beginLift();
    whileJudging(() => (server.storage.down = true));
    await upload();

    const ended = outcome();
    await eventually(() =>
      server.logs.some((line) => line.includes(params.id) && line.includes('"attempt":6')),
    );
    server.storage.down = false;

    expect((await ended).status).toBe("scored");
    expect((await athlete.call(API.listNotifications)).items).toHaveLength(1);
  });

  test("a take that the store has lost is asked for again", async () => {
    const { athlete, params, upload, outcome } = await beginLift();
    vi.spyOn(server.storage, "put").mockResolvedValueOnce();
    await upload();
    expect((await outcome()).status).toBe("failed");

    expect((await athlete.call(API.retryAnalysis, { params })).status).toBe("uploading");
    await upload();

    expect((await outcome()).status).toBe("scored");
  });

  test("a lift that is deleted in mid-analysis leaves no file", async () => {
    const { athlete, params, upload } = await beginLift();
    const filesBefore = server.storage.files.size;
    whileJudging(() => athlete.call(API.deleteLift, { params }));

    await upload();
    await server.finishJobs();
    await server.runRecurringJobs();

    expect(server.storage.files.size).toBe(filesBefore);
  });
});
