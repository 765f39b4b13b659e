import { useIsFocused } from "@react-navigation/native";
import type { Notice, Page } from "@sidejudge/core";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { isInBackground } from "@/services/device/foreground";
import { readAgain } from "@/services/query/readAgain";
import { itemsOf, type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { countUnread, fetchNotices, markRead } from "../repositories/notificationRepository";

export const NOTICES_KEY = ["notifications"];
const LIST_KEY = [...NOTICES_KEY, "list"];
const UNREAD_KEY = [...NOTICES_KEY, "unread"];

export function useUnreadCount(): number {
  return useQuery({ queryKey: UNREAD_KEY, queryFn: countUnread }).data ?? 0;
}

export function useMarkRead(): (ids: string[] | undefined) => void {
  const client = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    // Nobody asked for this, and the next look at the list tries again.
    meta: { silent: true },
    onSuccess: () => readAgain(client, { queryKey: UNREAD_KEY }),
  }).mutate;
}

/** Seeing the list reads it. The new rows keep their mark until it is next fetched. */
export function useNotices(): PagedQuery<Page<Notice>> {
  const focused = useIsFocused();
  const notices = usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: fetchNotices,
    enabled: focused,
    persist: true,
  });
  const markAsRead = useMarkRead();

  const settled = focused && notices.isSuccess && !notices.isFetching;
  const showsUnread = settled && itemsOf(notices.data).some(({ read }) => !read);
  useEffect(() => {
    if (showsUnread && !isInBackground()) markAsRead(undefined);
  }, [showsUnread, markAsRead]);

  return notices;
}
