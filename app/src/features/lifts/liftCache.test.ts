import type { Lift, Page } from "@sidejudge/core";
import { type InfiniteData, QueryClient, QueryObserver } from "@tanstack/react-query";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { itemsOf } from "@/services/query/usePagedQuery";

import { forgetCached, liftKey, liftListKey, patchCachedLift, refreshCards } from "./liftCache";

const SQUAT = { id: "squat", userId: "first", commentCount: 0 } as Lift;
const BENCH = { id: "bench", userId: "second", commentCount: 0 } as Lift;

let client: QueryClient;

function listed(name: string) {
  return itemsOf(client.getQueryData<InfiniteData<Page<Lift>>>(liftListKey(name)));
}

beforeEach(() => {
  client = new QueryClient();
  client.setQueryData(liftKey(SQUAT.id), SQUAT);
  client.setQueryData(liftListKey("feed"), { pages: [{ items: [BENCH] }, { items: [SQUAT] }] });
  client.setQueryData(liftListKey("grid"), { pages: [{ items: [SQUAT] }] });
});

describe("patchCachedLift", () => {
  const commented = { ...SQUAT, commentCount: 1 };

  it("reaches the lift and every page of every list", () => {
    patchCachedLift(client, SQUAT.id, () => ({ commentCount: 1 }));
    expect(client.getQueryData(liftKey(SQUAT.id))).toEqual(commented);
    expect(listed("feed")).toEqual([BENCH, commented]);
    expect(listed("grid")).toEqual([commented]);
  });

  it("is not overwritten by an answer that was already on its way", async () => {
    const queryFn = vi.fn().mockResolvedValueOnce(SQUAT).mockResolvedValue(commented);
    const unsubscribe = new QueryObserver(client, {
      queryKey: liftKey(SQUAT.id),
      queryFn,
    }).subscribe(() => {});
    patchCachedLift(client, SQUAT.id, () => ({ commentCount: 1 }));
    await vi.waitUntil(() => client.isFetching() === 0);
    expect(client.getQueryData(liftKey(SQUAT.id))).toEqual(commented);
    unsubscribe();
  });
});

describe("refreshCards", () => {
  it("takes the counts, and leaves the signed addresses, so that no picture loads again", () => {
    refreshCards(client, { ...SQUAT, commentCount: 4, thumbUrl: "/newly-signed" });
    expect(listed("grid")).toEqual([{ ...SQUAT, commentCount: 4 }]);
  });
});

describe("forgetCached", () => {
  it("drops a deleted lift", () => {
    forgetCached(client, SQUAT.id);
    expect(client.getQueryData(liftKey(SQUAT.id))).toBeUndefined();
    expect([listed("feed"), listed("grid")]).toEqual([[BENCH], []]);
  });

  it("drops a blocked athlete's lifts", () => {
    forgetCached(client, BENCH.userId);
    expect(listed("feed")).toEqual([SQUAT]);
  });
});
