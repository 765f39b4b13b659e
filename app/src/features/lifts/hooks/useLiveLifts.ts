import { useQueryClient } from "@tanstack/react-query";

import { useSocketEvent } from "@/services/socket/hooks";

import { liftKey, patchCachedLift } from "../liftCache";

/** Keeps open screens in step with what happens to the user's lifts. Mount it once. */
export function useLiveLifts(): void {
  const client = useQueryClient();
  // Either can move records, bests and boards, so all is read again.
  useSocketEvent("analysis.done", () => void client.invalidateQueries());
  useSocketEvent("verification.changed", ({ liftId, verified, verifiedRevoked }) => {
    patchCachedLift(client, liftId, () => ({ verified, verifiedRevoked }));
    void client.invalidateQueries();
  });
  useSocketEvent("notification.new", ({ notification: { type, refId } }) => {
    if (type === "reaction" || type === "comment")
      void client.invalidateQueries({ queryKey: liftKey(refId) });
  });
}
