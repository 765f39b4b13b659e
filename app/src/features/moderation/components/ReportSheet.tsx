import type { ReportTarget } from "@sidejudge/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip";
import { FieldNote } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";

import { useReportForm } from "../hooks/useReportForm";
import type { Target } from "../rulings";

const COMMON_REASONS: Record<ReportTarget, string[]> = {
  lift: ["False weight", "False bodyweight", "Not their lift", "Offensive", "Spam"],
  comment: ["Harassment", "Offensive", "Spam"],
};

type ReportSheetProps = { target: Target; open: boolean; onClose: () => void };

export function ReportSheet({ target, open, onClose }: ReportSheetProps): ReactElement {
  const { control, setValue, submit, saving, failure } = useReportForm(target, () => {
    toast.success("Reported. A moderator will review it.");
    onClose();
  });
  const reason = useWatch({ control, name: "reason" });
  const common = COMMON_REASONS[target.targetType];

  return (
    <Sheet
      open={open}
      title={`Report this ${target.targetType}`}
      onClose={onClose}
      footer={
        <>
          <FieldNote error={failure} />
          <Button size="large" label="Send report" busy={saving} onPress={submit} />
        </>
      }
    >
      <ChipGroup
        label="What is wrong"
        options={common.map((label) => ({ value: label, label }))}
        value={common.find((label) => reason.startsWith(label))}
        onChange={(label) => setValue("reason", label, { shouldValidate: true })}
      />
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Pick one above, or use your own words"
        hint="Only moderators see who sent a report."
        multiline
      />
    </Sheet>
  );
}
