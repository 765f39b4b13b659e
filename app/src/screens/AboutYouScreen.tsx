import type { ReactElement } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { View } from "react-native";

import { SaveButton } from "@/components/common/SaveButton";
import { Screen } from "@/components/common/Screen";
import { SegmentsField } from "@/components/common/SegmentsField";
import { TextField } from "@/components/common/TextField";
import { Button } from "@/components/ui/button";
import { IdentityFields } from "@/features/account/components/IdentityFields";
import { PlaceFields } from "@/features/account/components/PlaceFields";
import { useSignOut } from "@/features/auth/hooks/useSignOut";
import { StepHeading } from "@/features/onboarding/components/StepHeading";
import { useOnboardingForm } from "@/features/onboarding/hooks/useOnboardingForm";
import { UNIT_CHOICES } from "@/lib/choices";

/** The first step of onboarding. */
export function AboutYouScreen(): ReactElement {
  const form = useOnboardingForm();
  const { control } = form;
  const unit = useWatch({ control, name: "unit" });
  const signOut = useSignOut();

  return (
    <Screen kind="bare" footer={<SaveButton form={form} label="Continue" />}>
      <StepHeading
        step={1}
        title="Weigh in"
        pitch="This puts you in the right class, and beside the lifters near you."
      />
      <FormProvider {...form}>
        <IdentityFields />
        <View className="flex-row gap-3">
          <View className="flex-1">
            <TextField
              control={control}
              name="bodyweightKg"
              label="Bodyweight"
              suffix={unit}
              inputMode="decimal"
            />
          </View>
          <View className="w-32">
            <SegmentsField control={control} name="unit" label="Units" options={UNIT_CHOICES} />
          </View>
        </View>
        <PlaceFields />
      </FormProvider>
      <Button variant="ghost" label="Use another account" onPress={signOut} />
    </Screen>
  );
}
