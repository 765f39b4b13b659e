import { type LiftSummary, REACTION_KINDS, type ReactionKind } from "@sidejudge/core";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { pressOnSpace } from "@/components/ui/keyboard";
import { Box } from "@/components/ui/plain";
import { Text } from "@/components/ui/text";
import { REACTION_EMOJI } from "@/lib/choices";
import { cn } from "@/lib/cn";
import { countOf, formatCount } from "@/lib/format";
import { tickHaptic } from "@/services/device/haptics";

import { useReaction } from "../hooks/useReaction";

const PILL =
  "min-h-11 min-w-[58px] flex-row items-center justify-center gap-1.5 rounded-full px-2.5";

function ReactionPill({ lift, kind }: { lift: LiftSummary; kind: ReactionKind }): ReactElement {
  const { on, count, toggle } = useReaction(lift, kind);

  function press(): void {
    tickHaptic();
    toggle();
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={on}
      aria-label={`${kind}, ${count}`}
      onPress={press}
      {...pressOnSpace(press)}
      className={cn(
        PILL,
        "border active:opacity-60",
        on ? "border-lime bg-lime/10" : "border-line bg-well",
      )}
    >
      <Text className="text-[16px]">{REACTION_EMOJI[kind]}</Text>
      <Text variant="number" tone={on ? "lime" : "muted"} className="text-[13px]">
        {formatCount(count)}
      </Text>
    </Pressable>
  );
}

type ReactionBarProps = { lift: LiftSummary; onComments: () => void };

/** The three reactions with their counts, and the way to the comments. */
export function ReactionBar({ lift, onComments }: ReactionBarProps): ReactElement {
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      {REACTION_KINDS.map((kind) => (
        <ReactionPill key={kind} lift={lift} kind={kind} />
      ))}
      <Pressable
        role="button"
        aria-label={countOf(lift.commentCount, "comment")}
        onPress={onComments}
        className={cn(PILL, "-mr-2 ml-auto active:bg-raised")}
      >
        <Icon name="message-circle" size={19} />
        <Text variant="number" tone="muted" className="text-[13px]">
          {formatCount(lift.commentCount)}
        </Text>
      </Pressable>
    </Box>
  );
}
