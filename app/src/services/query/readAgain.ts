import type { Query, QueryClient, QueryFilters } from "@tanstack/react-query";

function awaitsChangeableData({ state, observers }: Query): boolean {
  return (
    state.data === undefined && observers.every(({ options }) => options.staleTime !== "static")
  );
}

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
    predicate: (query) => outdated.has(query) && awaitsChangeableData(query),
  });
  await client.invalidateQueries({ predicate: (query) => outdated.has(query) });
}
