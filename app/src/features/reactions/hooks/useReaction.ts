import type { LiftSummary, ReactionKind } from "@sidejudge/core";
import { useQueryClient } from "@tanstack/react-query";

import { patchCachedLift } from "@/features/lifts/liftCache";
import { type ServerToggle, useServerToggle } from "@/services/query/useServerToggle";

import { saveReaction } from "../repositories/reactionRepository";
import { withReaction } from "../tally";

export function useReaction(
  lift: LiftSummary,
  kind: ReactionKind,
): ServerToggle & { count: number } {
  const client = useQueryClient();
  const reaction = useServerToggle({
    id: `${kind}:${lift.id}`,
    saved: lift.ownReactions.includes(kind),
    save: (given) => saveReaction(lift.id, kind, given),
    onSaved: (given) =>
      patchCachedLift(client, lift.id, (cached) => withReaction(cached, kind, given)),
  });
  return { ...reaction, count: withReaction(lift, kind, reaction.on).reactionCounts[kind] };
}
