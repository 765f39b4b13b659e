import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import type { Page } from "@sidejudge/core";
import { type ReactElement, type Ref, useCallback, useMemo, useState } from "react";
import { Platform, View } from "react-native";

import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { Spinner } from "@/components/ui/spinner";
import { toastError } from "@/components/ui/toast";
import { afterNextFrame } from "@/lib/afterNextFrame";
import { isGone } from "@/services/api/errors";
import { itemsOf, type PagedQuery } from "@/services/query/usePagedQuery";

import { FailureView } from "./FailureView";
import { QueryView } from "./QueryView";

/** FlashList's own distances. A browser's is long enough to add rows a few at a time. */
const DRAWING_AHEAD = Platform.select({
  web: { drawDistance: 500, scrollEventThrottle: 50 },
  default: { drawDistance: 250 },
});

export type PagedListProps<T> = Pick<
  FlashListProps<T>,
  "numColumns" | "contentContainerStyle" | "getItemType" | "extraData"
> & {
  ref?: Ref<FlashListRef<T>>;
  query: PagedQuery<Page<T>>;
  /** While this stays the same function, a page that arrives leaves the rows in view alone. */
  renderItem: (item: T, index: number) => ReactElement;
  keyOf: (item: T) => string;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the list, and stays while the list is loading, empty or failed. */
  header?: ReactElement;
  /** Leaves out items that stand elsewhere on the screen. */
  omit?: (item: T) => boolean;
  /** Refreshes what the header shows, along with the list. */
  onRefresh?: () => void;
};

export function PagedList<T>({
  query,
  renderItem,
  keyOf,
  empty,
  skeleton,
  header,
  omit,
  onRefresh,
  ...props
}: PagedListProps<T>): ReactElement {
  const { data, error, loadMore } = query;
  const items = useMemo(
    () => (isGone(error) ? [] : itemsOf(data).filter((item) => !omit?.(item))),
    [data, error, omit],
  );
  const renderCell = useCallback<ListRenderItem<T>>(
    ({ item, index }) => renderItem(item, index),
    [renderItem],
  );
  const [firstRowsShown, setFirstRowsShown] = useState(false);
  const [pulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    onRefresh?.();
    const result = await query.refetchFromStart();
    setPulled(false);
    if (result.isRefetchError) toastError(result.error);
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderCell}
      // The rows in view do not wait for those below them.
      {...(firstRowsShown ? DRAWING_AHEAD : { drawDistance: 0 })}
      onLoad={() => afterNextFrame(() => setFirstRowsShown(true))}
      keyboardShouldPersistTaps="handled"
      // New items belong in view at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => void loadMore()}
      onEndReachedThreshold={1.5}
      refreshControl={
        <PullToRefresh refreshing={pulled && query.isFetching} onRefresh={() => void refresh()} />
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={{ ...query, refetch: refresh }} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View className="min-h-12 justify-center">
          {query.isFetchingNextPage && <Spinner label="Loading more" />}
          {query.isFetchNextPageError && !query.isFetching && (
            <FailureView error={error} onRetry={loadMore} />
          )}
        </View>
      }
      {...props}
    />
  );
}
