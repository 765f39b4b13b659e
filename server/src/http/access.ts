import type { Access } from "@sidejudge/core";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

import type { Context } from "../context";
import { forbidden, unauthorized } from "./errors";
import type { SignedInViewer } from "./route";
import { authenticate } from "../features/auth/sessions";

/** Whoever the request's access token belongs to, if it has a good one. */
export async function bearerOf(ctx: Context, request: Request): Promise<SignedInViewer | null> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  return token ? authenticate(ctx, token) : null;
}

/** Refuses a caller without this access. A signed URL is checked by the route that serves it. */
export async function admit(
  ctx: Context,
  request: Request,
  access: Access,
): Promise<SignedInViewer | null> {
  if (access === "public" || access === "signedUrl") return null;
  const viewer = await bearerOf(ctx, request);
  if (!viewer) throw unauthorized();
  if (access === "account") return viewer;
  if (!viewer.onboarded) throw forbidden("Finish setting up your profile first.");
  if (access === "athlete" || viewer.isModerator) return viewer;
  throw forbidden("Only moderators can do that.");
}

/** The caller's network, for rate limits. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf({ ip = "" }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join(".");
}
