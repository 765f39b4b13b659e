import type { LiftSummary } from "@sidejudge/core";

/** Whether to offer Post to Feed: posting would show the lift to others, who cannot see it now. */
export function awaitsPost(lift: Pick<LiftSummary, "hidden" | "visibility" | "status">): boolean {
  return lift.status === "scored" && lift.visibility === "private" && !lift.hidden;
}
