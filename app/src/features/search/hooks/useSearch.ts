import { type Page, type SearchHit, tidyLine } from "@sidejudge/core";

import { useDebounced } from "@/lib/useDebounced";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { searchByName } from "../repositories/searchRepository";

export function useSearch(text: string): PagedQuery<Page<SearchHit>> {
  const q = useDebounced(tidyLine(text));
  return usePagedQuery({
    queryKey: ["search", q],
    fetchPage: (cursor, signal) => searchByName({ q, cursor }, signal),
    keepPrevious: true,
  });
}
