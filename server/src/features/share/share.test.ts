import { API, SHARE_CARD } from "@sidejudge/core";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { type Member, tinyVideo } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";
import { inspectVideo } from "../../../../test/services/inspect-video";
import { RATES } from "../../services/limiter";

const server = await serverForFile();

const BLUE = ["-vf", "drawbox=color=blue:t=fill", "-t", "0.3", "-pix_fmt", "yuv420p"];

function cardIn(background: string): Promise<Buffer> {
  return sharp({ create: { width: 96, height: 42, channels: 3, background } })
    .png()
    .toBuffer();
}

async function athleteWithRecord(video?: Buffer) {
  const owner = await server.athlete();
  const lift = await server.scoredLift(owner);
  await server.storage.put(lift.videoKey!, video ?? (await tinyVideo([...BLUE, "-f", "mp4"])));
  return { owner, id: lift.id };
}

function start(caller: Pick<Member, "send">, id: string, file?: Buffer) {
  return caller.send(API.startShareRender, { params: { id }, form: { file } });
}

async function finished(owner: Member, id: string) {
  await server.finishJobs();
  return owner.call(API.getShareRender, { params: { id } });
}

function shareFiles(id: string): string[] {
  return [...server.storage.files.keys()].filter((key) => key.includes(`${id}/share-`));
}

describe("a share video", () => {
  it.each([
    ["a silent upright MP4", ["-f", "mp4"]],
    ["a landscape WebM", ["-s", "160x90", "-aspect", "16:9", "-c:v", "libvpx", "-f", "webm"]],
  ])("is 1080x1920 H.264 and AAC with the card above the lift, from %s", async (_name, format) => {
    const { owner, id } = await athleteWithRecord(await tinyVideo([...BLUE, ...format]));
    const started = await start(owner, id, await cardIn("red"));
    expect(started.body).toEqual({ status: "rendering", progress: 0, videoUrl: null });

    const { status, progress, videoUrl } = await finished(owner, id);
    expect([status, progress]).toEqual(["ready", 1]);
    const video = await inspectVideo(await (await fetch(server.url + videoUrl)).arrayBuffer());
    const hueAt = (x: number, y: number) => video.colourAt(x, y).map((level) => level > 128);

    expect(video).toMatchObject({ width: 1080, height: 1920, codec: "h264", audioCodec: "aac" });
    expect(video.durationS).toBeCloseTo(0.3, 1);
    expect(hueAt(540, 400)).toEqual([true, false, false]);
    expect(hueAt(SHARE_CARD.x + 2, SHARE_CARD.y + 2)).toEqual([false, false, false]);
    expect(hueAt(540, 1260)).toEqual([false, false, true]);
  });

  it("is made once for one card, replaced for another, and deleted with its lift", async () => {
    const { owner, id } = await athleteWithRecord();
    await start(owner, id, await cardIn("red"));
    const first = await finished(owner, id);
    expect((await start(owner, id, await cardIn("red"))).body.status).toBe("ready");

    await start(owner, id, await cardIn("green"));
    const second = await finished(owner, id);
    expect((await fetch(server.url + first.videoUrl)).status).toBe(404);
    expect(shareFiles(id)).toHaveLength(1);

    await owner.call(API.deleteLift, { params: { id } });
    await server.finishJobs();
    expect((await fetch(server.url + second.videoUrl)).status).toBe(404);
    expect(shareFiles(id)).toEqual([]);
  });

  it("leaves no file where the lift is deleted during the render", async () => {
    const { owner, id } = await athleteWithRecord();
    await start(owner, id, await cardIn("red"));
    await owner.call(API.deleteLift, { params: { id } });
    await server.finishJobs();

    expect(shareFiles(id)).toEqual([]);
  });

  it("says that it failed where the video cannot be read, and can be asked for again", async () => {
    const { owner, id } = await athleteWithRecord(Buffer.from("not a video"));
    await start(owner, id, await cardIn("red"));

    expect(await finished(owner, id)).toMatchObject({ status: "failed", videoUrl: null });
    expect(shareFiles(id)).toEqual([]);
    expect((await start(owner, id, await cardIn("red"))).body.status).toBe("rendering");
  });

  it("is only for a PR's owner", async () => {
    const { owner, id } = await athleteWithRecord();
    const lighter = await server.scoredLift(owner, { weightKg: 100, visibility: "private" });
    const stranger = await server.athlete();
    const card = await cardIn("red");

    expect((await start(owner, lighter.id, card)).error?.message).toBe("Only a PR can be shared.");
    expect((await start(stranger, id, card)).status).toBe(403);
    expect((await start(stranger, lighter.id, card)).status).toBe(404);
    expect((await stranger.send(API.getShareRender, { params: { id } })).status).toBe(403);
    expect((await start(server.signedOut, id, card)).status).toBe(401);
  });

  it("needs a picture for its card", async () => {
    const { owner, id } = await athleteWithRecord();
    for (const file of [undefined, Buffer.from("not a picture")]) {
      const { status, error } = await start(owner, id, file);
      expect([status, error?.message]).toEqual([422, expect.stringContaining("The card must be")]);
    }
  });

  it("is refused past the hourly limit", async () => {
    const { owner, id } = await athleteWithRecord();
    for (let used = 0; used < RATES.shareRender.points; used++) {
      await server.ctx.limiter.consume("shareRender", owner.id);
    }
    const { status, error } = await start(owner, id, await cardIn("red"));

    expect([status, error?.message]).toEqual([429, expect.stringContaining("share videos")]);
  });
});
