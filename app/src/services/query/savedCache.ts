import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { useSession } from "@/services/session/store";

import { isAmongLatest, isWanted } from "./keptQueries";
import { firstPageOf, isPaged } from "./usePagedQuery";

const KEPT_MS = 14 * 24 * 60 * 60 * 1000;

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
