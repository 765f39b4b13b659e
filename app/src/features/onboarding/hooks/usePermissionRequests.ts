import { useMutation, useQueries, useQueryClient } from "@tanstack/react-query";

import { permissions } from "@/services/device/permissions";
import type { PermissionKind, PermissionStatus } from "@/services/device/permissions.types";

const KINDS: PermissionKind[] = ["camera", "microphone", "photos"];

type PermissionRequests = {
  answers: { kind: PermissionKind; status: PermissionStatus | undefined }[];
  unanswered: PermissionKind[];
  ask: (kinds: PermissionKind[]) => void;
  asking: boolean;
};

function keyOf(kind: PermissionKind): string[] {
  return ["permission", kind];
}

export function usePermissionRequests(): PermissionRequests {
  const client = useQueryClient();
  const statuses = useQueries({
    queries: KINDS.map((kind) => ({
      queryKey: keyOf(kind),
      queryFn: () => permissions.status(kind),
    })),
  });
  const request = useMutation({
    async mutationFn(kinds: PermissionKind[]) {
      // The system shows one prompt at a time.
      for (const kind of kinds) client.setQueryData(keyOf(kind), await permissions.request(kind));
    },
  });

  const answers = KINDS.map((kind, index) => ({ kind, status: statuses[index]?.data }));
  return {
    answers,
    unanswered: answers.filter(({ status }) => status === "undetermined").map(({ kind }) => kind),
    ask: request.mutate,
    asking: request.isPending,
  };
}
