import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { readAgain } from "@/services/query/readAgain";

import { sendRuling } from "../repositories/moderationRepository";
import type { Ruling, Target } from "../rulings";

export function useRuling(
  target: Target,
  onRuled: (ruling: Ruling) => void,
): UseMutationResult<void, Error, Ruling> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ action }) => sendRuling(target, action),
    onSuccess(_answer, ruling) {
      onRuled(ruling);
      // A ruling can move the queue, feeds, boards and profiles.
      void readAgain(client);
    },
  });
}
