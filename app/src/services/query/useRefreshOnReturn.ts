import { useNavigation } from "@react-navigation/native";
import {
  type InfiniteData,
  type Query,
  type QueryKey,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { afterNextFrame } from "@/lib/afterNextFrame";

/** A list that was read further is left alone: it would fetch every page, and shift in view. */
function isShort({ state }: Query): boolean {
  const pages = (state.data as Partial<InfiniteData<unknown>> | undefined)?.pages;
  return pages === undefined || pages.length <= 1;
}

/** Screens stay mounted under others, so this picks up what other people did meanwhile. */
export function useRefreshOnReturn(queryKey: QueryKey): void {
  const client = useQueryClient();
  const navigation = useNavigation();
  const refresh = useEffectEvent(() =>
    client.refetchQueries({ queryKey, exact: true, predicate: isShort }, { cancelRefetch: false }),
  );
  useEffect(
    () => navigation.addListener("focus", () => afterNextFrame(() => void refresh())),
    [navigation],
  );
}
