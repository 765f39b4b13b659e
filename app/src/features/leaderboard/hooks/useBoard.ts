import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";
import { useRefreshOnReturn } from "@/services/query/useRefreshOnReturn";

import type { BoardChoice } from "../boardChoice";
import { type BoardPage, fetchBoard } from "../repositories/leaderboardRepository";

export function useBoard({ gymId, ...choice }: BoardChoice): PagedQuery<BoardPage> {
  const filter = { ...choice, gym: gymId };
  const queryKey = ["leaderboard", filter];
  useRefreshOnReturn(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor, signal) => fetchBoard({ ...filter, cursor }, signal),
    persist: true,
  });
}
