import type { Lift } from "@sidejudge/core";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/common/MenuRow";
import { Confirmation } from "@/components/ui/confirmation";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { PostSheet } from "@/features/analysis/components/PostSheet";
import { useGoBack } from "@/navigation/useGoBack";

import { CorrectionSheet } from "./CorrectionSheet";
import { useDeleteLift } from "../hooks/useDeleteLift";

type Step = "menu" | "edit" | "correct" | "delete" | null;

export function OwnerMenu({ lift }: { lift: Lift }): ReactElement {
  const goBack = useGoBack();
  const [step, setStep] = useState<Step>(null);
  const close = (): void => setStep(null);
  const deletion = useDeleteLift(lift.id, () => {
    toast.success("Lift deleted");
    goBack();
  });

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
      <PostSheet
        editing

        lift={lift}
        open={step === "edit"}
        onClose={close}
      />
      {step === "correct" && <CorrectionSheet lift={lift} onClose={close} />}
      <Confirmation
        open={step === "delete"}
        title="Delete this lift?"
        message="Its video, reactions and comments go with it, and your PRs and rank are worked out again. This can't be undone."
        confirmLabel="Delete lift"
        destructive
        busy={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={close}
      />
    </>
  );
}
