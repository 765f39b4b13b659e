import { InfiniteQueryObserver, MutationObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createQueryClient } from "./queryClient";

let client: ReturnType<typeof createQueryClient>;

beforeEach(() => {
  vi.useFakeTimers();
  client = createQueryClient(() => {});
});
afterEach(() => vi.useRealTimers());

/** Shows a list that is kept for use offline, and gives the function that closes it. */
async function showList(name: string, pages: number) {
  const list = new InfiniteQueryObserver(client, {
    queryKey: [name],
    queryFn: ({ pageParam }) => pageParam,
    initialPageParam: 1,
    getNextPageParam: (page: number) => page + 1,
    meta: { persist: true },
    gcTime: Infinity,
  });
  const close = list.subscribe(() => {});
  await vi.advanceTimersByTimeAsync(1);
  for (let page = 1; page < pages; page++) await list.fetchNextPage();
  return close;
}

test("a mutation outlasts its screen only until it is done", async () => {
  const onSuccess = vi.fn();
  const saving = new MutationObserver(client, {
    mutationFn: () => new Promise((resolve) => setTimeout(resolve, 5000)),
    onSuccess,
  });
  const close = saving.subscribe(() => {});
  void saving.mutate();
  close();

  await vi.advanceTimersByTimeAsync(4000);
  expect(client.isMutating()).toBe(1);
  await vi.advanceTimersByTimeAsync(3000);
  expect(onSuccess).toHaveBeenCalledOnce();
  expect(client.getMutationCache().getAll()).toEqual([]);
});

test("a list keeps only its first page once the last screen that shows it has closed", async () => {
  const closeOne = await showList("feed", 3);
  const closeOther = await showList("feed", 1);
  closeOne();
  expect(client.getQueryData(["feed"])).toMatchObject({ pages: [1, 2, 3] });
  closeOther();
  expect(client.getQueryData(["feed"])).toMatchObject({ pages: [1] });
});

test("of many closed lists the latest 30 stay, and so does an older one that is open", async () => {
  await showList("feed", 1);
  const athletes = Array.from({ length: 50 }, (_, index) => `athlete ${index}`);
  for (const athlete of athletes) (await showList(athlete, 1))();

  const held = client.getQueriesData({}).flatMap(([key]) => key);
  expect(held).toEqual(["feed", ...athletes.slice(-30)]);
});
