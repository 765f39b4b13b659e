import type { LiftSummary, Page } from "@sidejudge/core";

import { liftListKey } from "@/features/lifts/liftCache";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";
import { useRefreshOnReturn } from "@/services/query/useRefreshOnReturn";

import type { FeedFilter } from "../feedFilter";
import { fetchFeed } from "../repositories/feedRepository";

export function useFeed(filter: FeedFilter): PagedQuery<Page<LiftSummary>> {
  const queryKey = liftListKey("feed", filter);
  useRefreshOnReturn(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => fetchFeed({ ...filter, cursor }, signal),
    persist: true,
  });
}
