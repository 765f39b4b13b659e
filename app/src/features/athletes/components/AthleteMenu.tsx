import { StackActions, useNavigation } from "@react-navigation/native";
import type { AthleteSummary } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { Confirmation } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";

import { useBlock } from "../hooks/useBlock";

export function AthleteMenu({ athlete }: { athlete: AthleteSummary }): ReactElement {
  const navigation = useNavigation();
  const [step, setStep] = useState<"menu" | "block" | null>(null);
  const close = (): void => setStep(null);
  const block = useBlock(athlete.id, () => {
    toast.success(`Blocked ${athlete.displayName}`);
    // The screens that led here may be their lifts.
    navigation.dispatch(StackActions.popToTop());
  });

  return (
    <>
      <IconButton icon="more-horizontal" label="More" onPress={() => setStep("menu")} />
      <Sheet open={step === "menu"} title={athlete.displayName} onClose={close}>
        <MenuRow icon="slash" label="Block" destructive onPress={() => setStep("block")} />
      </Sheet>
      <Confirmation
        open={step === "block"}
        title={`Block ${athlete.displayName}?`}
        message="You stop following each other, and neither of you sees the other's profile, lifts or comments. You can unblock them in Settings."
        confirmLabel="Block"
        destructive
        busy={block.isPending}
        onConfirm={block.mutate}
        onClose={close}
      />
    </>
  );
}
