import {
  focusManager,
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";

import { toastError } from "@/components/ui/toast";
import { ApiError } from "@/services/api/errors";
import { watchForeground } from "@/services/device/foreground";
import { useSession } from "@/services/session/store";

import { keepCacheOnDevice } from "./savedCache";

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist` keeps the query on the device, for use offline. */
    queryMeta: { persist?: boolean };
    /** `silent` is for a mutation whose failure the screen shows in place of a toast. */
    mutationMeta: { silent?: boolean };
  }
}

focusManager.setEventListener((onFocus) => watchForeground(() => onFocus()));

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Offline, a request fails at once and says so, rather than waiting unseen.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (retries, error) =>
          retries < 1 && error instanceof ApiError && error.kind === "server",
      },
      mutations: { networkMode: "always" },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.silent) toastError(error);
      },
    }),
  });
}

/** Gives each account a cache of its own, so that the next to sign in sees none of it. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const accountId = useSession((session) => session.accountId);
  const cache = useMemo(() => ({ accountId, client: createQueryClient() }), [accountId]);

  useEffect(() => {
    if (cache.accountId) return keepCacheOnDevice(cache.client, cache.accountId);
  }, [cache]);

  return <QueryClientProvider client={cache.client}>{children}</QueryClientProvider>;
}
