import type { ReportTarget } from "@sidejudge/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { SaveButton } from "@/components/common/SaveButton";
import { TextField } from "@/components/common/TextField";
import { ChipGroup } from "@/components/ui/chip";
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
  const form = useReportForm(target, () => {
    toast.success("Reported. A moderator will review it.");
    onClose();
  });
  const reason = useWatch({ control: form.control, name: "reason" });
  const common = COMMON_REASONS[target.targetType];

  return (
    <Sheet
      open={open}
      title={`Report this ${target.targetType}`}
      onClose={onClose}
      footer={<SaveButton form={form} label="Send report" />}
    >
      <ChipGroup
        label="What is wrong"
        options={common.map((label) => ({ value: label, label }))}
        value={common.find((label) => reason.startsWith(label))}
        onChange={(label) => form.setValue("reason", label, { shouldValidate: true })}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Pick one above, or use your own words"
        hint="Only moderators see who sent a report."
        multiline
      />
    </Sheet>
  );
}
