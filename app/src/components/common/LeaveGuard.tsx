import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Confirmation } from "@/components/ui/confirmation";

const DISCARDING_CHANGES = {
  title: "Discard your changes?",
  message: "What you changed here has not been saved.",
  cancelLabel: "Keep editing",
  confirmLabel: "Discard",
};

type LeaveGuardProps = { unsaved: boolean; question?: typeof DISCARDING_CHANGES };

/** Asks before a screen with unsaved work is left. */
export function LeaveGuard({
  unsaved,
  question = DISCARDING_CHANGES,
}: LeaveGuardProps): ReactElement {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setHeldBack(data.action));

  return (
    <Confirmation
      open={heldBack !== null}
      onClose={() => setHeldBack(null)}
      {...question}
      destructive
      onConfirm={() => heldBack && navigation.dispatch(heldBack)}
    />
  );
}
