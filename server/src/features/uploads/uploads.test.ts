import { createHash } from "node:crypto";

import { API, LIMITS } from "@sidejudge/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { UNFINISHED_UPLOADS_PER_USER } from "./service";
import { newLift, tinyVideo } from "../../../../test/server";
import { serverForFile } from "../../../../test/server/suite";
import { type ChunkForm, chunkForms, padded, sizesOf } from "../../../../test/server/takes";
import { findLift, isFingerprintTaken, moveStatus } from "../lifts/repository";

const server = await serverForFile();
const clip = await tinyVideo();

const storedChunks = () =>
  [...server.storage.files.keys()].filter((key) => key.startsWith("uploads/"));

/** A lift whose video takes three chunks. */
async function beginLift() {
  const video = padded(clip, 2 * LIMITS.chunkBytes);
  const athlete = await server.athlete();
  const { id } = await athlete.call(API.createLift, { body: newLift() });
  const send = (form: object) => athlete.send(API.uploadChunk, { params: { id }, form });
  return {
    athlete,
    id,
    video,
    send,
    chunks: chunkForms({ video }) as [ChunkForm, ChunkForm, ChunkForm],
    ask: () => send({ fields: sizesOf({ video }) }),
    status: async () => (await athlete.call(API.getLift, { params: { id } })).status,
  };
}

describe("an upload", () => {
  test("takes chunks in any order, tells what is missing, and arrives byte for byte", async () => {
    const { id, video, chunks, send, ask, status } = await beginLift();
    expect(await status()).toBe("local");

    await send(chunks[2]);
    await send(chunks[0]);
    const missing = { video: [1], thumbnail: [], landmarks: [] };
    expect(await ask()).toMatchObject({ status: 202, body: { missing } });
    expect(await status()).toBe("uploading");

    const last = await send(chunks[1]);
    await server.finishJobs();
    const { videoKey, thumbKey } = (await findLift(server.ctx.db, id))!;
    expect([last.status, last.body]).toEqual([200, { videoKey, thumbKey }]);
    const fingerprint = createHash("sha256").update(video).digest("hex");
    expect(await isFingerprintTaken(server.ctx.db, fingerprint)).toBe(true);
    expect(storedChunks()).toEqual([]);
  });

  test("is analysed and announced once, however often its chunks are repeated", async () => {
    const { athlete, id, chunks, send, ask } = await beginLift();

    await Promise.all([...chunks, ...chunks].map(send));
    await server.finishJobs();

    expect([(await send(chunks[2])).status, (await ask()).status]).toEqual([200, 200]);
    expect((await athlete.call(API.listNotifications)).items).toHaveLength(1);
    expect(
      server.logs.filter((line) => line.includes("analyse_lift") && line.includes(id)),
    ).toHaveLength(1);
  });

  test("starts over when the sizes change, so that two files are never mixed", async () => {
    const { chunks, send } = await beginLift();
    await send(chunks[0]);

    const { body } = await send({ fields: { videoBytes: LIMITS.chunkBytes + 1 } });

    expect(body).toMatchObject({ missing: { video: [0, 1] } });
  });

  test("does not acknowledge a chunk that the store did not take", async () => {
    const { chunks, send, ask } = await beginLift();
    server.storage.down = true;
    const refused = await send(chunks[0]);
    server.storage.down = false;

    expect(refused.status).toBe(503);
    expect((await ask()).body).toMatchObject({ missing: { video: [0, 1, 2] } });
  });

  test("is refused while too many others are unfinished, but not for those that await a verdict", async () => {
    const { athlete, ask } = await beginLift();
    const others = Array.from({ length: UNFINISHED_UPLOADS_PER_USER }, () => newLift());
    for (const body of others) {
      await athlete.call(API.createLift, { body });
      await athlete.call(API.uploadChunk, { params: body, form: { fields: { videoBytes: 1 } } });
    }
    expect(await ask()).toMatchObject({ status: 429, error: { code: "too_many_uploads" } });

    await moveStatus(server.ctx.db, others[0]!.id, "analysing");
    expect((await ask()).status).toBe(202);
  });

  test("is swept after a week untouched, or with its lift, and can be sent again", async () => {
    const [abandoned, deleted, recent] = [await beginLift(), await beginLift(), await beginLift()];
    await abandoned.send(abandoned.chunks[0]);
    server.advanceClock(8 * 24 * 3600_000);
    for (const { send, chunks } of [deleted, recent]) await send(chunks[0]);
    await deleted.athlete.call(API.deleteLift, { params: { id: deleted.id } });

    await server.runRecurringJobs();

    expect(storedChunks()).toHaveLength(1);
    expect((await recent.ask()).body).toMatchObject({ missing: { video: [1, 2] } });
    expect((await deleted.ask()).status).toBe(404);
    for (const chunk of abandoned.chunks) await abandoned.send(chunk);
    await server.finishJobs();
    expect(await abandoned.status()).toBe("scored");
  });
});

describe("bad input", () => {
  test.each([
    [{ sha256: "0".repeat(64) }, "Part of the upload was damaged on the way."],
    [{ index: 3 }, "The video has no chunk 3."],
    [{ index: 2 }, `Chunk 2 of the video must be ${clip.length} bytes long.`],
    [{ part: "thumbnail" }, "The thumbnail has no chunk 0."],
    [{ part: undefined }, "Send a chunk together with its part, index and sha256."],
    [{ videoBytes: 0 }, "The video is empty."],
    [{ videoBytes: LIMITS.videoBytes + 1 }, "The video can be at most 400 MB."],
  ])("a chunk labelled %o is refused with the cause", async (wrong, message) => {
    const { chunks, send, status } = await beginLift();

    const answer = await send({ ...chunks[0], fields: { ...chunks[0].fields, ...wrong } });

    expect(answer).toMatchObject({ status: 422, error: { message } });
    expect(await status()).toBe("local");
  });

  test.each([1, 8 * LIMITS.chunkBytes])(
    "a chunk %i bytes over the limit is refused",
    async (extra) => {
      const { chunks, send } = await beginLift();

      const answer = await send({ ...chunks[0], file: Buffer.alloc(LIMITS.chunkBytes + extra) });

      expect(answer).toMatchObject({
        status: 413,
        error: { message: "The chunk can be at most 512 KB." },
      });
    },
  );

  test("a mangled form never breaks the server or leaves it waiting", async () => {
    const { athlete, id } = await beginLift();
    const [{ fields, file }] = chunkForms({ video: Buffer.from("video"), thumbnail: clip }) as [
      ChunkForm,
    ];
    const part = (header: string, value: unknown) =>
      `--B\r\nContent-Disposition: form-data; name=${header}\r\n\r\n${value}\r\n`;
    const parts = Object.entries(fields).map(([name, value]) => part(`"${name}"`, value));
    const form = `${parts.join("")}${part('"chunk"; filename="c"', file)}--B--\r\n`;

    const scraps = ["", "\r\n", "--B", "--B--", "\0", "-1", "1e99", "x".repeat(20_000)];
    const strayParts = [
      part('"__proto__"', "x"),
      part('"chunk"; filename="d"', "x"),
      parts.join("").repeat(9),
    ];
    const insert = fc.oneof(
      fc.constantFrom(...scraps, ...strayParts),
      fc.string({ unit: "binary" }),
    );
    const edits = fc.array(fc.tuple(fc.nat(form.length), fc.constantFrom(0, 1, 9, 9999), insert), {
      maxLength: 3,
    });
    const types = fc.oneof(
      { weight: 9, arbitrary: fc.constant("multipart/form-data; boundary=B") },
      fc.constantFrom(
        "",
        "multipart/form-data",
        "application/json",
        "application/x-www-form-urlencoded",
      ),
    );

    const statuses = new Set<number>();
    for (const [changes, type] of fc.sample(fc.tuple(edits, types), { seed: 7, numRuns: 400 })) {
      const response = await fetch(`${server.url}/lifts/${id}/video`, {
        method: "POST",
        headers: { Authorization: `Bearer ${athlete.accessToken}`, "Content-Type": type },
        body: changes.reduce(
          (text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut),
          form,
        ),
      });
      await response.json();
      statuses.add(response.status);
    }
    expect(statuses).toContain(202);
    expect([200, 202, 422]).toEqual(expect.arrayContaining([...statuses]));
  });
});
