import type { ReactElement } from "react";

import { Confirmation } from "@/components/ui/confirmation";
import { toast } from "@/components/ui/toast";
import { useGoBack } from "@/navigation/useGoBack";

import { useDeleteLift } from "../hooks/useDeleteLift";

type LiftDeletionProps = { liftId: string; open: boolean; onClose: () => void };

/** Asks, deletes the lift, and leaves its screen. */
export function LiftDeletion({ liftId, ...dialog }: LiftDeletionProps): ReactElement {
  const goBack = useGoBack();
  const deletion = useDeleteLift(liftId, () => {
    toast.success("Lift deleted");
    goBack();
  });
  return (
    <Confirmation
      {...dialog}
      title="Delete this lift?"
      message="Its video, reactions and comments go with it, and your PRs and rank are worked out again. This can't be undone."
      confirmLabel="Delete lift"
      destructive
      busy={deletion.isPending}
      onConfirm={deletion.mutate}
    />
  );
}
