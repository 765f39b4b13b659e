import type { LiftSummary } from "@sidejudge/core";

import type { IconName } from "@/components/ui/icon";

type Restriction = { label: string; icon: IconName; tone: "muted" | "red" };

/** Why a lift is not on show to everyone, or null where it is. */
export function restrictionOf(
  lift: Pick<LiftSummary, "hidden" | "visibility" | "status">,
): Restriction | null {
  if (lift.hidden) return { label: "Hidden", icon: "eye-off", tone: "red" };
  if (lift.status === "failed")
    return { label: "Analysis failed", icon: "alert-triangle", tone: "red" };
  if (lift.status !== "scored") return { label: "Not scored yet", icon: "clock", tone: "muted" };
  switch (lift.visibility) {
    case "private":
      return { label: "Private", icon: "lock", tone: "muted" };
    case "followers":
      return { label: "Followers only", icon: "users", tone: "muted" };
    case "public":
      return null;
  }
}
