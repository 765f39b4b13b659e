import type { Lift, LiftSummary, Page } from "@sidejudge/core";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

export function liftKey(liftId: string): QueryKey {
  return ["lift", liftId];
}

/** Every paged list of lifts takes its key from here, so that a change to one reaches them all. */
export function liftListKey(...list: unknown[]): QueryKey {
  return ["lift-list", ...list];
}

function reviseLists(client: QueryClient, revise: (lifts: LiftSummary[]) => LiftSummary[]): void {
  client.setQueriesData<InfiniteData<Page<LiftSummary>>>(
    { queryKey: liftListKey() },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: revise(page.items) })),
      },
  );
}

/** Applies a change that the server has made to a lift wherever that lift is cached. */
export function patchCachedLift(
  client: QueryClient,
  liftId: string,
  changesTo: (lift: LiftSummary) => Partial<LiftSummary>,
): void {
  function patch<T extends LiftSummary>(lift: T): T {
    return lift.id === liftId ? { ...lift, ...changesTo(lift) } : lift;
  }
  client.setQueryData<Lift>(liftKey(liftId), (lift) => lift && patch(lift));
  reviseLists(client, (lifts) => lifts.map(patch));

  // An answer already on its way may be older than the change.
  for (const queryKey of [liftKey(liftId), liftListKey()]) {
    void client.invalidateQueries({ queryKey, fetchStatus: "fetching" });
  }
}
