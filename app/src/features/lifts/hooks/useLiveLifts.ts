import { useQueryClient } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";
import { useSocketEvent, useSocketOpening } from "@/services/socket/hooks";

import { ANY_LIFT_KEY, liftKey, patchCachedLift } from "../liftCache";

/** Keeps open screens in step with what happens to the user's lifts. Mount it once. */
export function useLiveLifts(): void {
  const client = useQueryClient();
  useSocketOpening(() => void readAgain(client, { queryKey: ANY_LIFT_KEY }));
  // Either can move records, bests and boards, so all is read again.
  useSocketEvent("analysis.done", () => void readAgain(client));
  useSocketEvent("verification.changed", ({ liftId, verified, verifiedRevoked }) => {
    patchCachedLift(client, liftId, () => ({ verified, verifiedRevoked }));
    void readAgain(client);
  });
  useSocketEvent("notification.new", ({ notification: { type, refId } }) => {
    if (type === "reaction" || type === "comment")
      void readAgain(client, { queryKey: liftKey(refId) });
  });
}
