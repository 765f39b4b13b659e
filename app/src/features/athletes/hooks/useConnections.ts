import type { AthleteSummary, Page } from "@sidejudge/core";

import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { athleteKey } from "./useAthlete";
import { type ConnectionList, fetchConnections } from "../repositories/athleteRepository";

export function useConnections(
  userId: string,
  list: ConnectionList,
): PagedQuery<Page<AthleteSummary>> {
  return usePagedQuery({
    queryKey: [...athleteKey(userId), list],
    fetchPage: (cursor, signal) => fetchConnections(userId, list, cursor, signal),
  });
}
