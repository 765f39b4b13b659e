import { API, type RequestOf, type ResponseOf } from "@sidejudge/core";

import { callApi } from "@/services/api";

export type BoardPage = ResponseOf<typeof API.getLeaderboard>;

export function fetchBoard(
  query: RequestOf<typeof API.getLeaderboard>["query"],
  signal: AbortSignal,
): Promise<BoardPage> {
  return callApi(API.getLeaderboard, { query }, { signal });
}
