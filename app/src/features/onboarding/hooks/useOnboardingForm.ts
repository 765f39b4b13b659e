import { isCountryCode, typedBodyweight } from "@sidejudge/core";
import { getLocales } from "expo-localization";
import type { DefaultValues } from "react-hook-form";
import { z } from "zod";

import { useAccount } from "@/features/account/hooks/useAccount";
import { useUpdateAccount } from "@/features/account/hooks/useUpdateAccount";
import { profileChanges, profileFormSchema } from "@/features/account/profileForm";
import { offerStep } from "@/features/auth/hooks/useStage";
import { type SavingForm, useSavingForm } from "@/lib/forms";

const onboardingSchema = z.discriminatedUnion("unit", [
  profileFormSchema.extend({ unit: z.literal("kg"), bodyweightKg: typedBodyweight("kg") }),
  profileFormSchema.extend({ unit: z.literal("lb"), bodyweightKg: typedBodyweight("lb") }),
]);

function blankForm(): DefaultValues<z.input<typeof onboardingSchema>> {
  const region = getLocales()[0]?.regionCode ?? "";
  const country = isCountryCode(region) ? region : "";
  return { displayName: "", unit: "kg", bodyweightKg: "", country, town: "", gym: null };
}

export function useOnboardingForm(): SavingForm<typeof onboardingSchema> {
  const { id } = useAccount();
  const update = useUpdateAccount({ silent: true });
  return useSavingForm(onboardingSchema, blankForm(), ({ unit, bodyweightKg, ...profile }) => {
    offerStep("permissions", id);
    return update.mutateAsync({ ...profileChanges(profile), unit, bodyweightKg });
  });
}
