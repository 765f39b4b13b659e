import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";

/** A browser's Back or a link changes the screen under a sheet or dialog, which must not stay. */
export function useCloseOnLeave(open: boolean, onClose: () => void): void {
  // On a phone a sheet within a sheet has no screen, and closes with the one around it.
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // A screen that is covered already may still ask, before it is closed from above.
    if (open) return screen?.addListener("blur", () => close());
  }, [open, screen]);
}
