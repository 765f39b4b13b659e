import { API, type LiftSummary, type Page, type RequestOf } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchFeed(
  query: RequestOf<typeof API.getFeed>["query"],
  signal: AbortSignal,
): Promise<Page<LiftSummary>> {
  return callApi(API.getFeed, { query }, { signal });
}
