import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { ChoiceProps } from "@/components/ui/choice";
import { Field } from "@/components/ui/field";
import { Segments } from "@/components/ui/segments";
import type { FieldBinding } from "@/lib/forms";

type SegmentsFieldProps = Pick<ChoiceProps<string>, "label" | "options"> & { hint?: string };

/** Segments bound to one field of a form. */
export function SegmentsField<Values extends FieldValues, Output>({
  label,
  options,
  hint,
  ...binding
}: SegmentsFieldProps & FieldBinding<Values, Output>): ReactElement {
  const { field, fieldState } = useController(binding);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segments label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
