import type { ReactElement } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";

import { CountryField } from "@/components/common/CountryField";
import { TextField } from "@/components/common/TextField";
import { GymPicker } from "@/features/gyms/components/GymPicker";

import type { ProfileValues } from "../profileForm";

export function PlaceFields(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  const [country, town] = useWatch({ control, name: ["country", "town"] });
  const gym = useController({ control, name: "gym" }).field;
  return (
    <>
      <CountryField control={control} name="country" />
      <TextField control={control} name="town" label="Town (optional)" autoCapitalize="words" />
      <GymPicker value={gym.value} onChange={gym.onChange} place={{ country, town: town ?? "" }} />
    </>
  );
}
