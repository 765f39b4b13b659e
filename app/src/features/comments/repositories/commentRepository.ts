import { API, type LiftComment, type Page, type RequestOf } from "@sidejudge/core";

import { callApi } from "@/services/api";

export type NewComment = RequestOf<typeof API.addComment>["body"];

export function fetchComments(
  liftId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<LiftComment>> {
  return callApi(API.listComments, { params: { id: liftId }, query: { cursor } }, { signal });
}

export function addComment(liftId: string, comment: NewComment): Promise<LiftComment> {
  return callApi(API.addComment, { params: { id: liftId }, body: comment });
}

export function deleteComment(id: string): Promise<void> {
  return callApi(API.deleteComment, { params: { id } });
}
