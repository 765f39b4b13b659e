import { API, type PoseTrack } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchTrack(liftId: string, signal: AbortSignal): Promise<PoseTrack> {
  return callApi(API.getLiftTrack, { params: { id: liftId } }, { signal });
}
