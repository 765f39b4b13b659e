import { API } from "@sidejudge/core";

import type { ApiClient } from "@/services/api/client";

import type { LiftServer } from "../machine/ports";

export function liftServer(
  { callApi, sendForm }: Pick<ApiClient, "callApi" | "sendForm">,
  signal: AbortSignal,
): LiftServer {
  return {
    create: (lift) => callApi(API.createLift, { body: lift }, { signal }),
    read: (id) => callApi(API.getLift, { params: { id } }, { signal }),
    retryAnalysis: (id) => callApi(API.retryAnalysis, { params: { id } }, { signal }),
    remove: (id) => callApi(API.deleteLift, { params: { id } }, { signal }),
    upload(id, sizes, chunk) {
      const { file, ...label } = chunk ?? {};
      const fields = { ...sizes, ...label };
      return sendForm(API.uploadChunk, { params: { id }, fields, file }, { signal });
    },
  };
}
