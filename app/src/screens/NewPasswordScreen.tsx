import type { ReactElement } from "react";
import { View } from "react-native";

import { PasswordField } from "@/components/common/PasswordField";
import { SaveButton } from "@/components/common/SaveButton";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { usePasswordForm } from "@/features/account/hooks/usePasswordForm";
import { EntryPage } from "@/features/auth/components/EntryPage";
import { finishOfferedStep } from "@/features/auth/hooks/useStage";

export function NewPasswordScreen(): ReactElement {
  const { email, onboarded } = useAccount();
  const form = usePasswordForm(finishOfferedStep);
  return (
    <EntryPage
      eyebrow="You're signed in"
      title="Choose a password"
      pitch={`With one, you can sign in as ${email} without waiting for a link.`}
    >
      {onboarded && (
        <Text tone="muted">A password from before your first sign-in link no longer works.</Text>
      )}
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
