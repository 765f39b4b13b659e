import { API, type Lift, type LiftChanges } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function fetchLift(id: string, signal?: AbortSignal): Promise<Lift> {
  return callApi(API.getLift, { params: { id } }, { signal });
}

export function saveLiftChanges(id: string, changes: LiftChanges): Promise<Lift> {
  return callApi(API.updateLift, { params: { id }, body: changes });
}

export function deleteLift(id: string): Promise<void> {
  return callApi(API.deleteLift, { params: { id } });
}
