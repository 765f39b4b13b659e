import { setImmediate as nextTurn } from "node:timers/promises";

import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { createLogger } from "./log";
import { withProgress } from "./progress";

const log = createLogger("silent");

test("progress lands in order and before the outcome, however long each write takes", async () => {
  const property = fc.asyncProperty(fc.scheduler(), fc.boolean(), async (scheduler, breaks) => {
    const landed: (number | string)[] = [];
    const pause = () => scheduler.schedule(Promise.resolve());
    const outcome = withProgress(
      log,
      (progress) => pause().then(() => landed.push(progress)),
      async (onProgress) => {
        for (const share of [0.25, 0.5, 0.75, 1.2]) await pause().then(() => onProgress(share));
        if (breaks) throw new Error("broke");
        return "done";
      },
    ).catch((error: Error) => error.message);

    await scheduler.waitFor(outcome.then((word) => landed.push(word)));
    await scheduler.waitIdle();

    const between = [0.25, 0.5, 0.75].filter((share) => landed.includes(share));
    expect(landed).toEqual([0, ...between, 1, breaks ? "broke" : "done"]);
  });
  await fc.assert(property, { seed: 1 });
});

test("a tiny gain, a step back and a report after the end are not written", async () => {
  const write = vi.fn(async () => {});
  const report = await withProgress(log, write, async (onProgress) => {
    for (const share of [0.01, 0.5, 0.51, 0.3]) await nextTurn(onProgress(share));
    return onProgress;
  });
  await nextTurn(report(0.9));

  expect(write.mock.calls).toEqual([[0], [0.5]]);
});

test("work succeeds though its progress cannot be written", async () => {
  const write = vi.fn().mockRejectedValue(new Error("The database is down."));
  const outcome = await withProgress(log, write, async (onProgress) => {
    onProgress(0.5);
    return "done";
  });

  expect(outcome).toBe("done");
  expect(write.mock.calls).toEqual([[0], [0.5]]);
});
