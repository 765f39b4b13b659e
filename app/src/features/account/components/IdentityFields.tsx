import { LIMITS } from "@sidejudge/core";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { SegmentsField } from "@/components/common/SegmentsField";
import { TextField } from "@/components/common/TextField";
import { SEX_CHOICES } from "@/lib/choices";

import type { ProfileValues } from "../profileForm";

const { min, max } = LIMITS.displayName;

export function IdentityFields(): ReactElement {
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint={`${min} to ${max} characters. Other lifters see this.`}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
      />
      <SegmentsField
        control={control}
        name="sex"
        label="Sex category"
        hint="Sets your DOTS formula and weight classes."
        options={SEX_CHOICES}
      />
    </>
  );
}
