import { API, type Notice, type Page } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchNotices(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Notice>> {
  return callApi(API.listNotifications, { query: { cursor } }, { signal });
}

export async function countUnread(): Promise<number> {
  return (await callApi(API.countUnread)).unread;
}

/** Marks the given notifications, or all of them. */
export async function markRead(ids?: string[]): Promise<void> {
  await callApi(API.markRead, { body: { ids } });
}
