import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FieldBinding } from "@/lib/forms";

import { CountryPicker } from "./CountryPicker";

/** The country picker, bound to one field of a form. */
export function CountryField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(binding);
  return (
    <CountryPicker
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
