import { type RefObject, useRef } from "react";
import type { ScrollView, View } from "react-native";

import { useReducedMotion } from "@/components/ui/motion";

/** A ref for a view within `contentRef`, and a function that scrolls that view to the top. */
export function useScrollTarget(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): [RefObject<View | null>, () => void] {
  const targetRef = useRef<View>(null);
  const animated = !useReducedMotion();

  function scrollToTarget(): void {
    // After the next frame, so that what the same tap adds is laid out.
    requestAnimationFrame(() => {
      if (!contentRef.current) return;
      targetRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y, animated }),
      );
    });
  }

  return [targetRef, scrollToTarget];
}
