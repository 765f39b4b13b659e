import type { QueryClient, QueryFilters } from "@tanstack/react-query";

/**
 * After a change on the server. Invalidating alone would leave a query's first fetch under way, and
 * its answer may be older than the change.
 */
export async function readAgain(
  client: QueryClient,
  filters: Pick<QueryFilters, "queryKey" | "fetchStatus"> = {},
): Promise<void> {
  const outdated = new Set(client.getQueryCache().findAll(filters));
  void client.cancelQueries({
    type: "active",
    predicate: (query) => outdated.has(query) && query.state.data === undefined,
  });
  await client.invalidateQueries({ predicate: (query) => outdated.has(query) });
}
