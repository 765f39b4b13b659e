import { z } from "zod";

import type { Endpoint } from "./endpoint";

export const systemEndpoints = {
  getHealth: {
    method: "get",
    path: "/health",
    summary: "Check that the server and its database answer",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  getOpenApi: {
    method: "get",
    path: "/openapi.json",
    summary: "Read this description of the API",
    access: "public",
    produces: "application/json",
  },
  getMedia: {
    method: "get",
    path: "/media/:key",
    summary: "Read a video or picture through a signed URL; ranges are supported",
    access: "signedUrl",
    params: z.object({ key: z.string().max(200) }),
    query: z.object({ token: z.string().max(600) }),
    produces: "*/*",
  },
} as const satisfies Record<string, Endpoint>;
