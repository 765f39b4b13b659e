import type { Lift, LiftChanges } from "@sidejudge/core";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { showChangedLift } from "./useLift";
import { saveLiftChanges } from "../repositories/liftRepository";

/** Posts, captions or corrects one's own lift. */
export function useUpdateLift(liftId: string): UseMutationResult<Lift, Error, LiftChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => saveLiftChanges(liftId, changes),
    onSuccess: (lift) => showChangedLift(queryClient, lift),
  });
}
