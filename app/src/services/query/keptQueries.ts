import type { Query, QueryClient } from "@tanstack/react-query";

import { isGone } from "@/services/api/errors";

/** Android reads at most 2 MB from one AsyncStorage key, so only the latest queries are kept. */
const KEPT_QUERIES = 30;

export function isWanted({ meta, state }: Query): boolean {
  return meta?.persist === true && state.data !== undefined && !isGone(state.error);
}

export function isAmongLatest(client: QueryClient, { state }: Query): boolean {
  const newer = client.getQueryCache().findAll({
    predicate: (other) => isWanted(other) && other.state.dataUpdatedAt > state.dataUpdatedAt,
  });
  return newer.length < KEPT_QUERIES;
}
