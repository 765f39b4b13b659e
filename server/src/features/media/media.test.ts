import { API } from "@sidejudge/core";
import { expect, test } from "vitest";

import { serverForFile } from "../../../../test/server/suite";

const server = await serverForFile();

async function watchedLift() {
  const [owner, viewer] = [await server.athlete(), await server.athlete()];
  const params = { id: (await server.scoredLift(owner)).id };
  const { videoUrl, videoKey } = await viewer.call(API.getLift, { params });
  return { owner, viewer, params, url: server.url + videoUrl, content: videoKey! };
}

test("a signed URL serves its file, whole or by range", async () => {
  const { url, content } = await watchedLift();
  const size = content.length;
  async function read(Range: string) {
    const response = await fetch(url, { headers: { Range } });
    return [response.status, response.headers.get("Content-Range"), await response.text()];
  }

  expect(Object.fromEntries((await fetch(url, { method: "HEAD" })).headers)).toMatchObject({
    "content-type": "video/mp4",
    "content-length": String(size),
    "accept-ranges": "bytes",
  });
  expect(await read("bytes=0-1")).toEqual([206, `bytes 0-1/${size}`, content.slice(0, 2)]);
  expect(await read("bytes=6-")).toEqual([206, `bytes 6-${size - 1}/${size}`, content.slice(6)]);
  expect(await read("bytes=-3")).toEqual([206, `bytes ${size - 3}-${size - 1}/${size}`, "mp4"]);
  expect(await read("nonsense")).toEqual([200, null, content]);
  expect(await read("bytes=999-")).toEqual([416, `bytes */${size}`, expect.any(String)]);
});

test("it stops working as soon as the viewer may no longer see the lift, cached or not", async () => {
  const { owner, params, url } = await watchedLift();
  const headers = { "If-None-Match": (await fetch(url)).headers.get("ETag")! };
  expect((await fetch(url, { headers })).status).toBe(304);

  await owner.call(API.updateLift, { params, body: { visibility: "followers" } });

  expect([(await fetch(url)).status, (await fetch(url, { headers })).status]).toEqual([404, 404]);
});

test("it is good for one file, one viewer and at most an hour", async () => {
  const { owner, viewer, url } = await watchedLift();
  const altered = [
    url.replace("video.mp4", "thumb.jpg"),
    url.replace(viewer.id, owner.id),
    url.replace(`${viewer.id}.`, `${viewer.id}.9`),
  ];
  for (const other of altered) expect((await fetch(other)).status).toBe(404);

  server.advanceClock(29 * 60_000);
  expect((await fetch(url)).status).toBe(200);
  server.advanceClock(31 * 60_000);
  expect((await fetch(url)).status).toBe(404);
});

test("the sweep removes a deleted lift's stray files, but not those of a lift it never knew", async () => {
  const { owner, params, content: key } = await watchedLift();
  await owner.call(API.deleteLift, { params });
  await server.finishJobs();
  expect(server.storage.files.has(key)).toBe(false);
  const strays = [key, key.replace(params.id, owner.id), "lifts/notes/todo.txt"];
  for (const stray of strays) await server.storage.put(stray, Buffer.from("late"));

  await server.runRecurringJobs();

  expect(strays.map((stray) => server.storage.files.has(stray))).toEqual([false, true, true]);
});
