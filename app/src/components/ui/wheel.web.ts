import type { WheelEvent } from "react";

function scrollerAt(x: number, y: number): Element | undefined {
  return document
    .elementsFromPoint(x, y)
    .find((element) => getComputedStyle(element).overflowY === "auto");
}

/** Props for a screen whose list is only as wide as its column, so that a wheel beside it scrolls it. */
export const SCROLL_FROM_MARGINS: object = {
  onWheel({ currentTarget, target, clientX, clientY, deltaY, ctrlKey }: WheelEvent) {
    // React also passes on the events of a sheet that is open over the screen.
    if (ctrlKey || !currentTarget.contains(target as Node) || scrollerAt(clientX, clientY)) return;
    scrollerAt(window.innerWidth / 2, clientY)?.scrollBy({ top: deltaY });
  },
};
