import { expect, test } from "vitest";

import { awaitsPost } from "./posting";

const FRESH = { status: "scored", visibility: "private", hidden: false, postedAt: null } as const;

test.each([
  ["was never posted", {}, true],
  ["was posted and then made private", { postedAt: "2026-01-05T10:00:00Z" }, true],
  ["followers see", { visibility: "followers" }, false],
  ["is public", { visibility: "public" }, false],
  ["is hidden", { hidden: true }, false],
  ["is not scored", { status: "analysing" }, false],
] as const)("Post to Feed for a lift that %s", (_case, changes, offered) => {
  expect(awaitsPost({ ...FRESH, ...changes })).toBe(offered);
});
