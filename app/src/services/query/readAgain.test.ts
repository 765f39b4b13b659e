import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test, vi } from "vitest";

import { readAgain } from "./readAgain";

test.each([{}, { queryKey: ["lift"] }, { fetchStatus: "fetching" as const }])(
  "a first answer that is older than the change is never shown, with the filter %o",
  async (filters) => {
    const client = new QueryClient();
    let status = "analysing";
    const screen = new QueryObserver(client, {
      queryKey: ["lift"],
      queryFn: () => new Promise((resolve) => setTimeout(resolve, 10, status)),
    });
    const shown = new Set();
    onTestFinished(screen.subscribe(({ data, error }) => shown.add(error ?? data)));

    status = "scored";
    await readAgain(client, filters);

    expect([...shown]).toEqual([undefined, "scored"]);
    expect(screen.getCurrentResult()).toMatchObject({ status: "success", fetchStatus: "idle" });
  },
);

test("a download of what never changes goes on", async () => {
  const client = new QueryClient();
  const queryFn = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 10, "bytes")));
  const screen = new QueryObserver(client, { queryKey: ["video"], queryFn, staleTime: "static" });
  onTestFinished(screen.subscribe(() => {}));

  await readAgain(client);

  expect(queryFn).toHaveBeenCalledOnce();
  expect(screen.getCurrentResult().data).toBe("bytes");
});
