import { type ReactElement, useState } from "react";

import { MenuRow } from "@/components/common/MenuRow";
import { SaveButton } from "@/components/common/SaveButton";
import { TextField } from "@/components/common/TextField";
import { Sheet } from "@/components/ui/sheet";

import { useMeasureForm } from "../hooks/useMeasureForm";
import type { Measure } from "../measures";

export function MeasureRow({ measure }: { measure: Measure }): ReactElement {
  const [open, setOpen] = useState(false);
  const { icon, label, shown, suffix } = measure;
  const value = shown === null ? "Not set" : `${shown} ${suffix}`;
  return (
    <>
      <MenuRow icon={icon} label={label} value={value} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={`Your ${label.toLowerCase()}`}>
        <MeasureForm measure={measure} onSaved={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

type MeasureFormProps = { measure: Measure; onSaved: () => void };

function MeasureForm({ measure, onSaved }: MeasureFormProps): ReactElement {
  const form = useMeasureForm(measure, onSaved);
  return (
    <>
      <TextField
        control={form.control}
        name="amount"
        label={measure.label}
        hint={measure.hint}
        suffix={measure.suffix}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
        className="font-figure text-[26px]"
      />
      <SaveButton form={form} label="Save" />
    </>
  );
}
