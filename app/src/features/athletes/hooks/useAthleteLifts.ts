import type { LiftSummary, Page } from "@sidejudge/core";

import { liftListKey } from "@/features/lifts/liftCache";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";
import { useRefreshOnReturn } from "@/services/query/useRefreshOnReturn";

import { fetchAthleteLifts } from "../repositories/athleteRepository";

export function useAthleteLifts(userId: string): PagedQuery<Page<LiftSummary>> {
  const queryKey = liftListKey("athlete", userId);
  useRefreshOnReturn(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => fetchAthleteLifts(userId, cursor, signal),
    persist: true,
  });
}
