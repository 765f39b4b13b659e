import type { Gym } from "@sidejudge/core";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchGym } from "@/features/gyms/repositories/gymRepository";

type BoardGym = {
  gym: Gym | undefined;
  /** Spares the request for a gym that was just picked from a list. */
  remember: (gym: Gym) => void;
};

/** The gym that a board is narrowed to, of which the route holds only the id. */
export function useBoardGym(gymId: string | null | undefined): BoardGym {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: ["gym", gymId],
    queryFn: gymId ? ({ signal }) => fetchGym(gymId, signal) : skipToken,
    staleTime: Infinity,
    meta: { persist: true },
  });
  return { gym: data, remember: (gym) => client.setQueryData(["gym", gym.id], gym) };
}
