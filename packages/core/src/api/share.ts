import { z } from "zod";

import { LIMITS } from "../limits";
import { type Endpoint, idParams } from "./endpoint";

/** The share video, in pixels: the upright size that TikTok and Instagram ask for. */
export const SHARE_FRAME = { width: 1080, height: 1920 } as const;

/** Where the stats card lies in it: below those apps' top bars, and far from their captions. */
export const SHARE_CARD = { x: 60, y: 180, width: 960, height: 420, radius: 42 } as const;

export const SHARE_STATUSES = ["rendering", "ready", "failed"] as const;

export const shareRenderSchema = z.object({
  status: z.enum(SHARE_STATUSES),
  /** From 0 to 1. */
  progress: z.number(),
  videoUrl: z.string().nullable(),
});
export type ShareRender = z.infer<typeof shareRenderSchema>;

const onShare = {
  path: "/lifts/:id/share",
  access: "athlete",
  params: idParams,
  response: shareRenderSchema,
} as const;

export const shareEndpoints = {
  startShareRender: {
    ...onShare,
    method: "post",
    summary: "Compose one's own PR and its stats card into a 9:16 video",
    form: { fields: z.object({}), file: "card", maxBytes: LIMITS.imageBytes },
  },
  getShareRender: { ...onShare, method: "get", summary: "Read how far the share video is" },
} as const satisfies Record<string, Endpoint>;
