import type { Page } from "@sidejudge/core";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

export type PagedQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;

type PagedQueryOptions<P> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<P>;
  enabled?: boolean;
  /** Keeps the start of the list on the device, for use offline. */
  persist?: boolean;
  /** Shows the last key's items until the new ones arrive, as a search should. */
  keepPrevious?: boolean;
};

/** A list that the API pages by cursor. */
export function usePagedQuery<P extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled = true,
  persist = false,
  keepPrevious = false,
}: PagedQueryOptions<P>): PagedQuery<P> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(persist && { meta: { persist }, gcTime: Infinity }),
  });
}

export function itemsOf<T>(data: InfiniteData<Page<T>> | undefined): T[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
