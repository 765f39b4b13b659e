import type { Lift, LiftSummary, Page } from "@sidejudge/core";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";
import { itemsOf } from "@/services/query/usePagedQuery";

export const ANY_LIFT_KEY = ["lift"];

export function liftKey(liftId: string): QueryKey {
  return [...ANY_LIFT_KEY, liftId];
}

/** Every paged list of lifts takes its key from here, so that a change to one reaches them all. */
export function liftListKey(...list: unknown[]): QueryKey {
  return ["lift-list", ...list];
}

/** Replaces or drops the matching lifts. A list without any is left untouched. */
function reviseListed(
  client: QueryClient,
  matches: (lift: LiftSummary) => boolean,
  revise: (lift: LiftSummary) => LiftSummary[],
): void {
  client.setQueriesData<InfiniteData<Page<LiftSummary>>>({ queryKey: liftListKey() }, (list) => {
    if (!list || !itemsOf(list).some(matches)) return undefined;
    const pages = list.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((lift) => (matches(lift) ? revise(lift) : lift)),
    }));
    return { ...list, pages };
  });
}

/** Applies a change that the server has made to a lift wherever that lift is cached. */
export function patchCachedLift(
  client: QueryClient,
  liftId: string,
  changesTo: (lift: LiftSummary) => Partial<LiftSummary>,
): void {
  client.setQueryData<Lift>(liftKey(liftId), (lift) => lift && { ...lift, ...changesTo(lift) });
  reviseListed(
    client,
    ({ id }) => id === liftId,
    (lift) => [{ ...lift, ...changesTo(lift) }],
  );

  // An answer already on its way may be older than the change.
  for (const queryKey of [liftKey(liftId), liftListKey()]) {
    void readAgain(client, { queryKey, fetchStatus: "fetching" });
  }
}

/** For its cards, since the lift's own screen may be left before it has been read again. */
export function countComment(client: QueryClient, liftId: string, change: 1 | -1): void {
  patchCachedLift(client, liftId, ({ commentCount }) => ({
    commentCount: Math.max(commentCount + change, 0),
  }));
}

/** Gives a lift's cards the counts and the badge that were just read with the lift itself. */
export function refreshCards(client: QueryClient, fresh: Lift): void {
  const { reactionCounts, ownReactions, commentCount, verified, verifiedRevoked } = fresh;
  const latest = { reactionCounts, ownReactions, commentCount, verified, verifiedRevoked };
  reviseListed(
    client,
    ({ id }) => id === fresh.id,
    (lift) => [{ ...lift, ...latest }],
  );
}

/** Drops what is cached of a deleted lift or a blocked athlete, and reads all else again. */
export function forgetCached(client: QueryClient, goneId: string): void {
  client.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(goneId) });
  reviseListed(
    client,
    ({ id, userId }) => id === goneId || userId === goneId,
    () => [],
  );
  void readAgain(client);
}
