import { API, type Lift } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function retryAnalysis(liftId: string): Promise<Lift> {
  return callApi(API.retryAnalysis, { params: { id: liftId } });
}
