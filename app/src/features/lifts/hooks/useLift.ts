import type { Lift } from "@sidejudge/core";
import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";
import { useSocketConnected } from "@/services/socket/hooks";
import { verdictPollMs } from "@/services/socket/polling";

import { liftKey, refreshCards } from "../liftCache";
import { fetchLift } from "../repositories/liftRepository";

/** A changed lift can move records, boards and feeds, so all else is read again. */
export function showChangedLift(queryClient: QueryClient, lift: Lift): void {
  queryClient.setQueryData(liftKey(lift.id), lift);
  void readAgain(queryClient);
}

/** One lift with its verdict. One in analysis is polled. */
export function useLift(liftId: string, { enabled = true } = {}): UseQueryResult<Lift> {
  const client = useQueryClient();
  const socketOpen = useSocketConnected();
  return useQuery({
    queryKey: liftKey(liftId),
    async queryFn({ signal }) {
      const lift = await fetchLift(liftId, signal);
      refreshCards(client, lift);
      return lift;
    },
    refetchInterval: ({ state }) => state.data?.status === "analysing" && verdictPollMs(socketOpen),
    enabled,
    meta: { persist: true },
  });
}
