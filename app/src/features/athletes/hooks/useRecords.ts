import type { LiftSummary, Page } from "@sidejudge/core";

import { liftListKey } from "@/features/lifts/liftCache";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";
import { useRefreshOnReturn } from "@/services/query/useRefreshOnReturn";

import { fetchRecords } from "../repositories/athleteRepository";

/** The user's PRs, by discipline and then by reps. They all come on one page. */
export function useRecords(): PagedQuery<Page<LiftSummary>> {
  const queryKey = liftListKey("records");
  useRefreshOnReturn(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (_cursor, signal) => fetchRecords(signal),
    persist: true,
  });
}
