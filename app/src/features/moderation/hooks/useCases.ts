import type { ModerationCase, ModerationList, Page } from "@sidejudge/core";

import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { fetchCases } from "../repositories/moderationRepository";

export function useCases(list: ModerationList): PagedQuery<Page<ModerationCase>> {
  return usePagedQuery({
    queryKey: ["moderation", list],
    fetchPage: (cursor, signal) => fetchCases({ list, cursor }, signal),
  });
}
