import { API, type Page, type SearchHit } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function searchByName(
  query: { q: string; cursor: string | undefined },
  signal: AbortSignal,
): Promise<Page<SearchHit>> {
  return callApi(API.search, { query }, { signal });
}
