import type { User, UserChanges } from "@sidejudge/core";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";

import { ACCOUNT_KEY } from "./useAccountRefresh";
import { updateAccount } from "../repositories/accountRepository";

export const ACCOUNT_UPDATE_KEY = ["account", "update"];

type AccountMutationOptions = { silent?: boolean; mutationKey?: string[] };

/** Changes to the account go out one at a time, so that their answers cannot cross. */
export function useAccountMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  { silent, mutationKey }: AccountMutationOptions = {},
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    mutationKey,
    meta: { silent },
    scope: { id: "account" },
    onMutate: () => client.cancelQueries({ queryKey: ACCOUNT_KEY }),
    // The name, picture and place stand in nearly every list.
    onSuccess: () => void readAgain(client),
  });
}

export function useUpdateAccount(
  options?: AccountMutationOptions,
): UseMutationResult<User, Error, UserChanges> {
  return useAccountMutation(updateAccount, { ...options, mutationKey: ACCOUNT_UPDATE_KEY });
}
