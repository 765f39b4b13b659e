import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { isGone } from "@/services/api/errors";

import { forgetCached } from "../liftCache";
import { deleteLift } from "../repositories/liftRepository";

/** `onDeleted` leaves the lift's screen, before its data goes from under it. */
export function useDeleteLift(
  liftId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    // A second try after a lost reply finds the lift gone, which is what was asked for.
    mutationFn: () =>
      deleteLift(liftId).catch((error) => (isGone(error) ? undefined : Promise.reject(error))),
    onSuccess() {
      onDeleted();
      forgetCached(client, liftId);
    },
  });
}
