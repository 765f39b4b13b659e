import { type ReactElement, useEffect, useEffectEvent } from "react";
import { FormProvider } from "react-hook-form";

import { LeaveGuard } from "@/components/common/LeaveGuard";
import { SaveButton } from "@/components/common/SaveButton";
import { Screen } from "@/components/common/Screen";
import { toast } from "@/components/ui/toast";
import { AvatarEditor } from "@/features/account/components/AvatarEditor";
import { IdentityFields } from "@/features/account/components/IdentityFields";
import { PlaceFields } from "@/features/account/components/PlaceFields";
import { useProfileForm } from "@/features/account/hooks/useProfileForm";
import { useGoBack } from "@/navigation/useGoBack";

export function EditProfileScreen(): ReactElement {
  const form = useProfileForm();
  const { isDirty, isSubmitSuccessful: saved } = form.formState;
  const leave = useEffectEvent(useGoBack());

  // Leaving waits for the render in which the guard has stood down.
  useEffect(() => {
    if (!saved) return;
    toast.success("Profile saved");
    leave();
  }, [saved]);

  return (
    <Screen title="Edit Profile" footer={<SaveButton form={form} label="Save" />}>
      <AvatarEditor />
      <FormProvider {...form}>
        <IdentityFields />
        <PlaceFields />
      </FormProvider>
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
