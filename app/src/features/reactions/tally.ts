import type { LiftSummary, ReactionKind } from "@sidejudge/core";

type Tally = Pick<LiftSummary, "reactionCounts" | "ownReactions">;

/** A lift's reactions with the viewer's given or taken back. Applying it twice changes nothing. */
export function withReaction(tally: Tally, kind: ReactionKind, given: boolean): Tally {
  const others = tally.ownReactions.filter((own) => own !== kind);
  const change = Number(given) - Number(tally.ownReactions.includes(kind));
  return {
    reactionCounts: { ...tally.reactionCounts, [kind]: tally.reactionCounts[kind] + change },
    ownReactions: given ? [...others, kind] : others,
  };
}
