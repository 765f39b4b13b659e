import { type Gym, type Page, tidyLine } from "@sidejudge/core";

import { useDebounced } from "@/lib/useDebounced";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { fetchGyms } from "../repositories/gymRepository";

/** Gyms with that name anywhere, or, before anything is typed, those of the country. */
export function useGymSearch(text: string, country?: string): PagedQuery<Page<Gym>> {
  const q = useDebounced(tidyLine(text));
  const filter = q ? { q } : { country };
  return usePagedQuery({
    queryKey: ["gyms", "search", filter],
    fetchPage: (cursor, signal) => fetchGyms({ ...filter, cursor }, signal),
    keepPrevious: true,
  });
}
