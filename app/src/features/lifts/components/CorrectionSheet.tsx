import type { Lift } from "@sidejudge/core";
import type { ReactElement } from "react";

import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";
import { FieldNote } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useUnit } from "@/features/account/hooks/useUnit";

import { useCorrectionForm } from "../hooks/useCorrectionForm";

type CorrectionSheetProps = { lift: Lift; onClose: () => void };

export function CorrectionSheet({ lift, onClose }: CorrectionSheetProps): ReactElement {
  const { control, submit, saving, failure } = useCorrectionForm(lift, () => {
    toast.success("Lift corrected");
    onClose();
  });
  return (
    <Sheet
      open
      title="Correct weight or reps"
      onClose={onClose}
      footer={
        <>
          <FieldNote error={failure} />
          <Button size="large" label="Save" busy={saving} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">
        {lift.postedAt && "This lift has been posted, so the numbers can only go down. "}
        Your PRs, DOTS and rank follow the change.
      </Text>
      <TextField
        control={control}
        name="weightKg"
        label="Weight"
        inputMode="decimal"
        suffix={useUnit()}
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="reps"
        label="Reps"
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
