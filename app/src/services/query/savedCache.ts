import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { isGone } from "@/services/api/errors";
import { useSession } from "@/services/session/store";

import { firstPageOf } from "./usePagedQuery";

const KEPT_MS = 14 * 24 * 60 * 60 * 1000;

/** Android reads at most 2 MB from one AsyncStorage key, so only the latest queries are kept. */
const KEPT_QUERIES = 30;

function isWanted({ meta, state }: Query): boolean {
  return meta?.persist === true && state.data !== undefined && !isGone(state.error);
}

function isAmongLatest(client: QueryClient, { state }: Query): boolean {
  const newer = client.getQueryCache().findAll({
    predicate: (other) => isWanted(other) && other.state.dataUpdatedAt > state.dataUpdatedAt,
  });
  return newer.length < KEPT_QUERIES;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/**
 * Restores an account's queries marked `meta: {persist: true}`, and saves them as they change.
 * The returned function stops that, and after a sign-out erases them.
 */
export function keepCacheOnDevice(client: QueryClient, accountId: string): () => void {
  const signedIn = (): boolean => useSession.getState().accountId === accountId;
  const persister = createAsyncStoragePersister({
    key: `sidejudge.cache.${accountId}`,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Saving is throttled, so one can still come after the sign-out.
      setItem: (key, value) => signedIn() && AsyncStorage.setItem(key, value),
    },
  });
  const [stop] = persistQueryClient({
    queryClient: client,
    persister,
    maxAge: KEPT_MS,
    dehydrateOptions: {
      serializeData: (data) => (isPaged(data) ? firstPageOf(data) : data),
      shouldDehydrateQuery: (query) =>
        isWanted(query) && (query.isActive() || isAmongLatest(client, query)),
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
  return () => {
    stop();
    if (!signedIn()) void persister.removeClient();
  };
}
