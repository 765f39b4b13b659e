import {
  DISCIPLINE_NAMES,
  formatLoad,
  type Notice,
  type NotificationType,
  type Unit,
  wearsBadge,
} from "@sidejudge/core";

import type { IconName } from "@/components/ui/icon";
import { REACTION_EMOJI } from "@/lib/choices";

export const NOTICE_KINDS: Record<NotificationType, { label: string; icon: IconName }> = {
  follow: { label: "New followers", icon: "user-plus" },
  reaction: { label: "Reactions", icon: "thumbs-up" },
  comment: { label: "Comments", icon: "message-circle" },
  analysis: { label: "Analysis complete", icon: "activity" },
  verification: { label: "Verification changes", icon: "shield" },
};

function describeAnalysis(lift: Notice["lift"], name: string): string {
  if (lift?.status === "failed") return `Your ${name} could not be analysed.`;
  if (!lift || lift.formScore === null) return `Your ${name} is being analysed again.`;
  return `Your ${name} scored ${lift.formScore}${wearsBadge(lift) ? " and is verified" : ""}.`;
}

/** One sentence, for the list, the banner and the system's alert alike. */
export function describeNotice(notice: Notice, unit: Unit): string {
  const { actor, lift, reaction, commentBody } = notice;
  const who = actor?.displayName ?? "Someone";
  const name = lift
    ? `${formatLoad(lift.weightKg, unit)} ${DISCIPLINE_NAMES[lift.discipline].toLowerCase()}`
    : "lift";

  switch (notice.type) {
    case "follow":
      return `${who} started following you.`;
    case "reaction":
      return `${who} reacted ${reaction ? `${REACTION_EMOJI[reaction]} ` : ""}to your ${name}.`;
    case "comment":
      return `${who} commented on your ${name}${commentBody ? `: “${commentBody}”` : "."}`;
    case "analysis":
      return describeAnalysis(lift, name);
    case "verification":
      if (lift?.verifiedRevoked) return `A moderator revoked the badge on your ${name}.`;
      return `Your ${name} is ${lift?.verified ? "now" : "no longer"} verified.`;
  }
}
