import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import express from "express";
import { afterAll, expect, test } from "vitest";

import { localOrigin } from "./origin";
import { webApp } from "./web-app";
import { dirForFile } from "../../../test/services/temporary-dir";

const SCRIPT = `index-${"0f".repeat(16)}.js`;

const dir = dirForFile();
writeFileSync(join(dir, "index.html"), "the page");
writeFileSync(join(dir, SCRIPT), "the script");
writeFileSync(join(dir, `${SCRIPT}.br`), brotliCompressSync("the script"));
writeFileSync(join(dir, `${SCRIPT}.gz`), gzipSync("the script"));

const server = express().use("/app", webApp(dir)).listen(0, "127.0.0.1");
await once(server, "listening");
afterAll(() => server.close().closeAllConnections());

function get(path: string, encodings = "identity") {
  return fetch(`${localOrigin(server)}/app/${path}`, { headers: { "Accept-Encoding": encodings } });
}

test.each(["", "lifts/42", "magic?token=a.b"])(
  "/app/%s gives the page, never from a cache",
  async (path) => {
    const response = await get(path);

    expect([await response.text(), response.headers.get("Cache-Control")]).toEqual([
      "the page",
      "no-cache",
    ]);
  },
);

test.each([
  ["gzip, br", "br"],
  ["gzip", "gzip"],
  ["identity", null],
])("a browser that accepts %s gets the script as %s, to keep", async (accepted, encoding) => {
  const response = await get(SCRIPT, accepted);

  expect(await response.text()).toBe("the script");
  expect(response.headers.get("Content-Encoding")).toBe(encoding);
  expect(response.headers.get("Content-Type")).toContain("javascript");
  expect(response.headers.get("Cache-Control")).toContain("immutable");
});

test("a missing file is not answered with the page", async () => {
  expect((await get("old-build.js")).status).toBe(404);
});
