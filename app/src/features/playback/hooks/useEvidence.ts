import { type RefObject, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

import { useScrollTarget } from "@/lib/useScrollTarget";

import type { CallFocus, FocusProps } from "../types";

type EvidenceLink = FocusProps & {
  scrollRef: RefObject<ScrollView | null>;
  /** For a view around all that scrolls. */
  contentRef: RefObject<View | null>;
  /** For a view around the player. */
  playerRef: RefObject<View | null>;
};

/** Joins a list of reps to its player: a tap picks the call and scrolls the player into view. */
export function useEvidence(): EvidenceLink {
  const [focus, setFocus] = useState<CallFocus | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [playerRef, scrollToPlayer] = useScrollTarget(scrollRef, contentRef);

  function onFocus(next: CallFocus): void {
    setFocus(next);
    scrollToPlayer();
  }

  return { focus, onFocus, scrollRef, contentRef, playerRef };
}
