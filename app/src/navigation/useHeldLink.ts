import { useLinkTo } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { isInBackground } from "@/services/device/foreground";
import { takeHeldLink } from "@/services/session/heldLink";

/** Opens the link that was waiting for this sign-in. */
export function useHeldLink(): void {
  const open = useEffectEvent(useLinkTo());
  useEffect(() => {
    // A sign-in reaches every tab of a browser, and the link belongs in the one in view.
    if (isInBackground()) return;
    void takeHeldLink().then((path) => path && open(path));
  }, []);
}
