import { expect, test } from "vitest";

import { retryDelayS } from "./lift-status";

test("a lift is retried five times, then waits for its owner", () => {
  expect([1, 2, 3, 4, 5, 6].map(retryDelayS)).toEqual([5, 30, 120, 600, 600, null]);
});
