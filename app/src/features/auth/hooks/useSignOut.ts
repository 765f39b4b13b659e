import { useMutation } from "@tanstack/react-query";

import { signOut } from "../repositories/authRepository";

export function useSignOut(): () => void {
  return useMutation({ mutationFn: signOut }).mutate;
}
