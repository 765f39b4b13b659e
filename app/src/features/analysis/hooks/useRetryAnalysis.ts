import type { Lift } from "@sidejudge/core";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { showChangedLift } from "@/features/lifts/hooks/useLift";

import { retryAnalysis } from "../repositories/analysisRepository";

export function useRetryAnalysis(liftId: string): UseMutationResult<Lift, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => retryAnalysis(liftId),
    onSuccess: (lift) => showChangedLift(queryClient, lift),
  });
}
