import { type RefObject, useRef, useState } from "react";
import type { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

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
  const playerRef = useRef<View>(null);
  const animated = !useReducedMotion();

  function onFocus(next: CallFocus): void {
    setFocus(next);
    if (!contentRef.current) return;
    playerRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y, animated }),
    );
  }

  return { focus, onFocus, scrollRef, contentRef, playerRef };
}
