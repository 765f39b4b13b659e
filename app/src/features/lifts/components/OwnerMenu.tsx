import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/common/MenuRow";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { PostSheet } from "@/features/analysis/components/PostSheet";

import { CorrectionSheet } from "./CorrectionSheet";
import { LiftDeletion } from "./LiftDeletion";

type Step = "menu" | "edit" | "correct" | "delete" | null;

export function OwnerMenu({ lift }: { lift: Lift }): ReactElement {
  const [step, setStep] = useState<Step>(null);
  const close = (): void => setStep(null);

  return (
    <>
      <IconButton icon="more-horizontal" label="Manage lift" onPress={() => setStep("menu")} />
      <Sheet open={step === "menu"} title="Your lift" onClose={close}>
        <View>
          <MenuRow
            icon="edit-2"
            label="Edit caption and visibility"
            onPress={() => setStep("edit")}
          />
          <MenuRow icon="hash" label="Correct weight or reps" onPress={() => setStep("correct")} />
          <MenuRow
            icon="trash-2"
            label="Delete lift"
            destructive
            onPress={() => setStep("delete")}
          />
        </View>
      </Sheet>
      <PostSheet editing lift={lift} open={step === "edit"} onClose={close} />
      {step === "correct" && <CorrectionSheet lift={lift} onClose={close} />}
      <LiftDeletion liftId={lift.id} open={step === "delete"} onClose={close} />
    </>
  );
}
