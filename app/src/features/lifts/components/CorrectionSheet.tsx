import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";

import { SaveButton } from "@/components/common/SaveButton";
import { TextField } from "@/components/common/TextField";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useUnit } from "@/features/account/hooks/useUnit";

import { useCorrectionForm } from "../hooks/useCorrectionForm";

type CorrectionSheetProps = { lift: Lift; onClose: () => void };

export function CorrectionSheet({ lift, onClose }: CorrectionSheetProps): ReactElement {
  const form = useCorrectionForm(lift, () => {
    toast.success("Lift corrected");
    onClose();
  });
  return (
    <Sheet
      open
      title="Correct weight or reps"
      onClose={onClose}
      footer={<SaveButton form={form} label="Save" />}
    >
      <Text tone="muted">
        {lift.postedAt && "This lift has been posted, so the numbers can only go down. "}
        Your PRs, DOTS and rank follow the change.
      </Text>
      <TextField
        control={form.control}
        name="weightKg"
        label="Weight"
        inputMode="decimal"
        suffix={useUnit()}
        selectTextOnFocus
      />
      <TextField
        control={form.control}
        name="reps"
        label="Reps"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
