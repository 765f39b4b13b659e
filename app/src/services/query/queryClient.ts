import { MutationCache, type Query, QueryClient } from "@tanstack/react-query";

import { ApiError } from "@/services/api/errors";

import { isAmongLatest, isWanted } from "./keptQueries";
import { firstPageOf, isPaged } from "./usePagedQuery";

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist` keeps the query on the device, for use offline. */
    queryMeta: { persist?: boolean };
    /** `silent` is for a mutation whose failure the screen shows in place of a toast. */
    mutationMeta: { silent?: boolean };
  }
}

/**
 * A mutation holds what it was given, such as a take's landmarks, and nothing reads it once its
 * screen has gone. This is also how often one that is still under way is looked at again.
 */
const MUTATION_KEPT_MS = 1000;

/** A list opens at its top again, and would fetch each further page anew. */
function dropFurtherPages(client: QueryClient, { queryKey, state }: Query): void {
  if (state.error || !isPaged(state.data) || state.data.pages.length <= 1) return;
  client.setQueryData(queryKey, firstPageOf(state.data), { updatedAt: state.dataUpdatedAt });
}

/** Of what no screen shows, memory holds no more than the device keeps for use offline. */
function trimUnshown(client: QueryClient): void {
  for (const query of client.getQueryCache().getAll()) {
    if (query.getObserversCount() > 0) continue;
    if (isWanted(query) && !isAmongLatest(client, query)) {
      client.removeQueries({ queryKey: query.queryKey, exact: true });
    } else {
      dropFurtherPages(client, query);
    }
  }
}

export function createQueryClient(reportFailure: (error: Error) => void): QueryClient {
  const client = new QueryClient({
    // Offline, a request fails at once and says so, rather than waiting unseen.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (retries, error) =>
          retries < 1 && error instanceof ApiError && error.kind === "server",
      },
      mutations: { networkMode: "always", gcTime: MUTATION_KEPT_MS },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.silent) reportFailure(error);
      },
    }),
  });
  client.getQueryCache().subscribe(({ type }) => {
    if (type === "observerRemoved") trimUnshown(client);
  });
  return client;
}
