import type { ReactElement } from "react";
import { View } from "react-native";

import { PasswordField } from "@/components/common/PasswordField";
import { SaveButton } from "@/components/common/SaveButton";
import { Button } from "@/components/ui/button";
import { usePasswordForm } from "@/features/account/hooks/usePasswordForm";
import { EntryPage } from "@/features/auth/components/EntryPage";
import { finishOfferedStep } from "@/features/auth/hooks/useStage";

export function NewPasswordScreen(): ReactElement {
  const form = usePasswordForm(finishOfferedStep);
  return (
    <EntryPage
      eyebrow="You're signed in"
      title="Choose a password"
      pitch="This account has no password now. One that was set before the address was confirmed no longer works."
    >
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
      <View className="gap-2">
        <SaveButton form={form} label="Save password" />
        <Button variant="ghost" label="Keep using links" onPress={finishOfferedStep} />
      </View>
    </EntryPage>
  );
}
