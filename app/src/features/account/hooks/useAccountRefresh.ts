import { useQuery } from "@tanstack/react-query";

import { fetchAccount } from "../repositories/accountRepository";

export const ACCOUNT_KEY = ["account"];

/** Picks up what was changed on another device: at start, on reconnecting and on return. */
export function useAccountRefresh(): void {
  useQuery({ queryKey: ACCOUNT_KEY, queryFn: ({ signal }) => fetchAccount(signal) });
}
