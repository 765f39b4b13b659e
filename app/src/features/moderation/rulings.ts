import {
  type LiftComment,
  type LiftSummary,
  type ModerationAction,
  type ModerationCase,
  type Report,
  wearsBadge,
} from "@sidejudge/core";

import type { IconName } from "@/components/ui/icon";

export type Target = Pick<Report, "targetType" | "targetId">;

/** A lift or a comment, as far as it decides what a moderator can do. */
export type ItemUnderReview = Target & { hidden: boolean; badged: boolean; reported: boolean };

export type Ruling = {
  action: ModerationAction;
  icon: IconName;
  label: string;
  effect: string;
  done: string;
  /** Whether it goes against the item's author, and so is confirmed first. */
  adverse: boolean;
};

export function liftUnderReview(lift: LiftSummary): ItemUnderReview {
  return {
    targetType: "lift",
    targetId: lift.id,
    hidden: lift.hidden,
    badged: wearsBadge(lift),
    reported: false,
  };
}

export function commentUnderReview({ id, hidden }: LiftComment): ItemUnderReview {
  return { targetType: "comment", targetId: id, hidden, badged: false, reported: false };
}

/** A comment's case also holds the lift that it is on, which is not what was reported. */
export function caseUnderReview({
  lift,
  comment,
  reports,
}: ModerationCase): ItemUnderReview | null {
  const item = comment ? commentUnderReview(comment) : lift && liftUnderReview(lift);
  return item && { ...item, reported: reports.some(({ status }) => status === "open") };
}

/** What a moderator can do about an item, mildest first. */
export function rulingsOn({ targetType, hidden, badged, reported }: ItemUnderReview): Ruling[] {
  const rulings: (Ruling | false)[] = [
    reported &&
      !hidden && {
        action: "dismiss",
        icon: "check",
        label: "Dismiss reports",
        effect: `The ${targetType} stays as it is.`,
        done: "Reports dismissed",
        adverse: false,
      },
    hidden && {
      action: "restore",
      icon: "eye",
      label: `Restore ${targetType}`,
      effect: "It is shown again, and any open reports are dismissed.",
      done: "Restored",
      adverse: false,
    },
    badged && {
      action: "revoke",
      icon: "slash",
      label: "Revoke badge",
      effect: `The lift leaves the verified leaderboard for good.${hidden ? " If reports hid it, it is shown again." : ""}`,
      done: "Badge revoked",
      adverse: true,
    },
    (reported || !hidden) && {
      action: "hide",
      icon: "eye-off",
      label: hidden ? `Keep ${targetType} hidden` : `Hide ${targetType}`,
      effect: "Only its author and moderators see it, until it is restored.",
      done: "Hidden from others",
      adverse: true,
    },
  ];
  return rulings.filter((ruling) => ruling !== false);
}
