import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Confirmation } from "@/components/ui/confirmation";

/** Asks before a screen with unsaved text is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeldBack(data.action));

  return (
    <Confirmation
      open={heldBack !== null}
      onClose={() => setHeldBack(null)}
      title="Discard your changes?"
      message="What you changed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      destructive
      onConfirm={() => heldBack && navigation.dispatch(heldBack)}
    />
  );
}
