import type { ReactElement } from "react";

import { PasswordField } from "@/components/common/PasswordField";
import { SaveButton } from "@/components/common/SaveButton";
import { Screen } from "@/components/common/Screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/features/account/hooks/useAccount";
import { usePasswordForm } from "@/features/account/hooks/usePasswordForm";
import { useGoBack } from "@/navigation/useGoBack";

export function PasswordScreen(): ReactElement {
  const { hasPassword } = useAccount();
  const form = usePasswordForm(useGoBack());
  return (
    <Screen title="Password" footer={<SaveButton form={form} label="Save password" />}>
      <Text tone="muted">A new password signs you out on your other devices.</Text>
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Leave this empty if you have just signed in with an emailed link."
          onSubmitEditing={() => form.setFocus("password")}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
