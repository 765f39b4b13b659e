import { API, type Discipline, type Progress } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchProgress(discipline: Discipline, signal: AbortSignal): Promise<Progress> {
  return callApi(API.getProgress, { query: { discipline } }, { signal });
}
