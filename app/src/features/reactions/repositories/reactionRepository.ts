import { API, type ReactionKind } from "@sidejudge/core";

import { callApi } from "@/services/api";

export function saveReaction(liftId: string, kind: ReactionKind, given: boolean): Promise<void> {
  return callApi(given ? API.react : API.unreact, { params: { id: liftId, kind } });
}
