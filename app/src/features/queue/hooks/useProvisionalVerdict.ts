import type { Verdict } from "@sidejudge/core";
import { type QueryClient, type QueryKey, skipToken, useQuery } from "@tanstack/react-query";

import type { Take } from "../types";

function provisionalKey(liftId: string): QueryKey {
  return ["provisional", liftId];
}

/** The take is about to go, and the result still has to say where the server disagreed. */
export function rememberProvisional(queryClient: QueryClient, { lift, provisional }: Take): void {
  void queryClient.prefetchQuery({
    queryKey: provisionalKey(lift.id),
    queryFn: () => provisional,
    networkMode: "always",
    staleTime: 0,
    meta: { persist: true },
  });
}

/** What this device made of a lift that the server has since scored. */
export function useProvisionalVerdict(liftId: string): Verdict | null {
  const { data = null } = useQuery<Verdict | null>({
    queryKey: provisionalKey(liftId),
    queryFn: skipToken,
    meta: { persist: true },
  });
  return data;
}
