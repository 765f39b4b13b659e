import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { toast } from "@/components/ui/toast";
import { useSession } from "@/services/session/store";

import { offerStep } from "./useStage";
import { signInByLink } from "../repositories/authRepository";

type MagicLink = {
  /** Where someone is signed in, the link waits for `open`: it may be another account's. */
  signedInAs: string | undefined;
  open: () => void;
  opening: boolean;
  error: Error | null;
};

export function useMagicLink(token: string | undefined, onAccepted: () => void): MagicLink {
  const signedInAs = useSession(({ accountId, lastUser }) =>
    accountId ? lastUser?.email : undefined,
  );
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (linkToken: string) =>
      signInByLink(linkToken, (user) => {
        if (!user.hasPassword) offerStep("newPassword", user.id);
        onAccepted();
      }),
    meta: { silent: true },
    onSuccess({ email, hasPassword }) {
      // The screen that asks for a password names the account itself.
      if (hasPassword) toast.success(`Signed in as ${email}`);
    },
  });

  function open(): void {
    if (token) mutate(token);
  }

  const onArrival = useEffectEvent(() => (signedInAs ? reset() : open()));
  useEffect(() => onArrival(), [token]);

  return { signedInAs, open, opening: isPending, error };
}
