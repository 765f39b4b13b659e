import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";

import { CountryPicker } from "./CountryPicker";
import { TextField } from "./TextField";

/** The country and town of a filter sheet. */
export function PlaceFilterFields(): ReactElement {
  const { control } = useFormContext<{ country?: string | null; town?: string | null }>();
  const { value, onChange } = useController({ control, name: "country" }).field;
  return (
    <>
      <CountryPicker optional value={value} onChange={onChange} />
      <TextField
        control={control}
        name="town"
        label="Town"
        placeholder="Any town"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
