import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";

import { toastError } from "@/components/ui/toast";
import { watchForeground } from "@/services/device/foreground";
import { useSession } from "@/services/session/store";

import { createQueryClient } from "./queryClient";
import { keepCacheOnDevice } from "./savedCache";

focusManager.setEventListener((onFocus) => watchForeground(() => onFocus()));

/** Gives each account a cache of its own, so that the next to sign in sees none of it. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const accountId = useSession((session) => session.accountId);
  const cache = useMemo(() => ({ accountId, client: createQueryClient(toastError) }), [accountId]);

  useEffect(() => {
    if (cache.accountId) return keepCacheOnDevice(cache.client, cache.accountId);
  }, [cache]);

  return <QueryClientProvider client={cache.client}>{children}</QueryClientProvider>;
}
