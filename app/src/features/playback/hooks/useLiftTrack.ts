import type { Lift, PoseTrack } from "@sidejudge/core";
import { useQuery } from "@tanstack/react-query";

import { fetchTrack } from "../repositories/trackRepository";

/** The landmarks that the server judged. The video plays without them. */
export function useLiftTrack({ id, status }: Lift): PoseTrack | null {
  const { data = null } = useQuery({
    queryKey: ["lift-track", id],
    queryFn: ({ signal }) => fetchTrack(id, signal),
    enabled: status === "scored",
    staleTime: "static",
    // A track is large, so it leaves memory with its screen.
    gcTime: 0,
  });
  return data;
}
