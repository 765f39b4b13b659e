import type { LiftComment, Page } from "@sidejudge/core";
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from "@tanstack/react-query";

import { countComment, liftKey } from "@/features/lifts/liftCache";
import { readAgain } from "@/services/query/readAgain";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { deleteComment, fetchComments } from "../repositories/commentRepository";

/** Under the lift's key, so that its comments and their count are read again together. */
function commentsKey(liftId: string): QueryKey {
  return [...liftKey(liftId), "comments"];
}

export function useComments(liftId: string): PagedQuery<Page<LiftComment>> {
  return usePagedQuery({
    queryKey: commentsKey(liftId),
    fetchPage: (cursor, signal) => fetchComments(liftId, cursor, signal),
  });
}

export function useDeleteComment({
  id,
  liftId,
}: LiftComment): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => deleteComment(id),
    onSuccess: () => countComment(client, liftId, -1),
    // Also after a failure, since it may be only the reply that was lost.
    onSettled: () => readAgain(client, { queryKey: liftKey(liftId) }),
  });
}
