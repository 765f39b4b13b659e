import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { toast } from "@/components/ui/toast";
import { deleteAccount } from "@/features/account/repositories/accountRepository";
import { signOut } from "@/features/auth/repositories/authRepository";
import { useTakeActions } from "@/features/queue/hooks/useTakeActions";
import { leaveWillingly } from "@/services/session/store";

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { discardAll } = useTakeActions();
  return useMutation({
    mutationFn: () =>
      leaveWillingly(async () => {
        await deleteAccount();
        await discardAll().finally(signOut);
        toast.success("Your account is deleted");
      }),
  });
}
