import type { AthleteSummary, Page } from "@sidejudge/core";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { toast } from "@/components/ui/toast";
import { readAgain } from "@/services/query/readAgain";
import { type PagedQuery, usePagedQuery } from "@/services/query/usePagedQuery";

import { fetchBlocked, unblock } from "../repositories/blockedRepository";

export function useBlockedAthletes(): PagedQuery<Page<AthleteSummary>> {
  return usePagedQuery({ queryKey: ["blocked"], fetchPage: fetchBlocked });
}

export function useUnblock(): UseMutationResult<void, Error, AthleteSummary> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => unblock(id),
    async onSuccess(_nothing, { displayName }) {
      toast.success(`${displayName} is unblocked`);
      // Their lifts, comments and rows can now be in any list.
      await readAgain(client);
    },
  });
}
