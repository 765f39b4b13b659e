import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { Input, type InputProps } from "@/components/ui/input";
import type { FieldBinding } from "@/lib/forms";

export type TextFieldProps<Values extends FieldValues, Output> = InputProps &
  FieldBinding<Values, Output>;

/** An input bound to one text field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
