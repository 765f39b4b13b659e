import { newPasswordField } from "@sidejudge/core";
import { z } from "zod";

import { toast } from "@/components/ui/toast";
import { type SavingForm, useSavingForm } from "@/lib/forms";

import { useAccountMutation } from "./useUpdateAccount";
import { setPassword } from "../repositories/accountRepository";

// Only the server knows whether this sign-in needs the current password.
const passwordFormSchema = z.object({
  currentPassword: z.string().transform((typed) => typed || undefined),
  password: newPasswordField,
});

export function usePasswordForm(onSaved: () => void): SavingForm<typeof passwordFormSchema> {
  const change = useAccountMutation(setPassword, { silent: true });
  return useSavingForm(
    passwordFormSchema,
    { currentPassword: "", password: "" },
    async (values) => {
      await change.mutateAsync(values);
      toast.success("Password saved");
      onSaved();
    },
  );
}
