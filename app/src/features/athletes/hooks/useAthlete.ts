import type { Athlete } from "@sidejudge/core";
import { type QueryKey, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRefreshOnReturn } from "@/services/query/useRefreshOnReturn";

import { fetchAthlete } from "../repositories/athleteRepository";

export function athleteKey(userId: string): QueryKey {
  return ["athlete", userId];
}

export function useAthlete(userId: string): UseQueryResult<Athlete> {
  const queryKey = athleteKey(userId);
  useRefreshOnReturn(queryKey);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => fetchAthlete(userId, signal),
    meta: { persist: true },
  });
}
