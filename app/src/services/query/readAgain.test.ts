import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test } from "vitest";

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
