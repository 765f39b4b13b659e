import {
  blankable,
  countryField,
  displayNameField,
  gymSchema,
  SEXES,
  townField,
  type UserChanges,
} from "@sidejudge/core";
import { z } from "zod";

/** What both Onboarding and Edit Profile ask for. */
export const profileFormSchema = z.object({
  displayName: displayNameField,
  sex: z.enum(SEXES, "Choose a sex category."),
  country: countryField,
  town: blankable(townField),
  gym: gymSchema.nullable(),
});

export type ProfileValues = z.input<typeof profileFormSchema>;

export function profileChanges({ gym, ...rest }: z.output<typeof profileFormSchema>): UserChanges {
  return { ...rest, gymId: gym?.id ?? null };
}
