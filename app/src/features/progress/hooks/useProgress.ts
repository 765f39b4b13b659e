import type { Discipline, Progress } from "@sidejudge/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchProgress } from "../repositories/progressRepository";

export function useProgress(discipline: Discipline): UseQueryResult<Progress> {
  return useQuery({
    queryKey: ["progress", discipline],
    queryFn: ({ signal }) => fetchProgress(discipline, signal),
  });
}
