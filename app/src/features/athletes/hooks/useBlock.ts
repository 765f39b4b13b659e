import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { forgetCached } from "@/features/lifts/liftCache";

import { blockAthlete } from "../repositories/athleteRepository";

/** `onBlocked` leaves the athlete's screens, before their data goes from under them. */
export function useBlock(
  userId: string,
  onBlocked: () => void,
): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => blockAthlete(userId),
    onSuccess() {
      onBlocked();
      forgetCached(client, userId);
    },
  });
}
