import type { Page } from "@sidejudge/core";
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from "@tanstack/react-query";

type InfiniteQuery<P> = UseInfiniteQueryResult<InfiniteData<P>>;

export type PagedQuery<P> = InfiniteQuery<P> & {
  /** Fetches the first page anew and drops the others, which `refetch` would fetch one by one. */
  refetchFromStart: InfiniteQuery<P>["refetch"];
  /** Fetches the next page once any refresh has ended, which `fetchNextPage` would cancel. */
  loadMore: () => Promise<void>;
};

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
  const client = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(persist && { meta: { persist }, gcTime: Infinity }),
  });
  return {
    ...query,
    refetchFromStart() {
      client.setQueryData<InfiniteData<P>>(queryKey, (data) => data && firstPageOf(data));
      return query.refetch();
    },
    async loadMore() {
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

export function firstPageOf<P>({ pages, pageParams }: InfiniteData<P>): InfiniteData<P> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export function itemsOf<T>(data: InfiniteData<Page<T>> | undefined): T[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
