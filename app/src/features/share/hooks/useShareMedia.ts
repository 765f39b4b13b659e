import type { NewLift } from "@sidejudge/core";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { toast } from "@/components/ui/toast";
import { liftFileStem } from "@/features/lifts/wording";
import { shareMedia } from "@/services/device/sharing";
import type { SharedMedia, ShareOutcome } from "@/services/device/sharing.types";

/** Opens the share sheet with a lift's video or card. */
export function useShareMedia(
  lift: Pick<NewLift, "discipline" | "recordedAt">,
): UseMutationResult<ShareOutcome, Error, Omit<SharedMedia, "stem">> {
  return useMutation({
    mutationFn: (media) => shareMedia({ ...media, stem: liftFileStem(lift) }),
    onSuccess(outcome) {
      if (outcome === "downloaded") toast.success("Saved to your downloads");
    },
    networkMode: "always",
  });
}
