import { type KeyboardEvent, useEffect, useState } from "react";

/** Props for a radio or checkbox: React Native for Web lets the space bar press only buttons. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== " ") return;
      event.preventDefault();
      press();
    },
  };
}

/** On unmounting, gives the focus back to what had it before. */
export function useLayerFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
