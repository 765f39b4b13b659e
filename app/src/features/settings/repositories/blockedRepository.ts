import { API, type AthleteSummary, type Page } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchBlocked(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<AthleteSummary>> {
  return callApi(API.listBlocked, { query: { cursor } }, { signal });
}

export function unblock(id: string): Promise<void> {
  return callApi(API.unblock, { params: { id } });
}
