import { extname } from "node:path";

import type { Request } from "express";

import type { Context } from "../../context";
import { HttpError, notFound } from "../../http/errors";
import type { FileReply } from "../../http/route";
import type { ByteRange } from "../../services/storage/storage";
import { findUser } from "../account/repository";
import { findVisibleAthlete } from "../athletes/access";
import { findVisibleLift } from "../lifts/access";

const MEDIA_TYPES: Record<string, string> = {
  ".jpg": "image/jpeg",
  ".mp4": "video/mp4",
  ".webm": "video/webm",
};

/** A file never changes under its key. A cached copy is still checked, since access can end. */
const CACHING = { "Cache-Control": "private, no-cache", ETag: '"unchanging"' };

async function maySee({ db }: Context, viewerId: string, key: string): Promise<boolean> {
  const viewer = await findUser(db, { id: viewerId });
  if (!viewer) return false;
  const [kind, id = ""] = key.split("/");
  const findVisible = kind === "lifts" ? findVisibleLift : findVisibleAthlete;
  return (await findVisible(db, viewer, id)) !== undefined;
}

/** Undefined for the whole file, which is also the answer to several ranges or a malformed one. */
function requestedRange(request: Request, size: number): ByteRange | undefined {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    const headers = { "Content-Range": `bytes */${size}` };
    throw new HttpError(416, "bad_range", "That range lies outside the file.", { headers });
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export async function readMedia(
  ctx: Context,
  { segment, token }: { segment: string; token: string },
  request: Request,
): Promise<FileReply> {
  const grant = ctx.media.verify(segment, token);
  if (!grant || !(await maySee(ctx, grant.viewerId, grant.key))) throw notFound("file");
  const size = await ctx.storage.size(grant.key);
  const mediaType = MEDIA_TYPES[extname(grant.key)];
  if (size === null || !mediaType) throw notFound("file");
  if (request.get("If-None-Match") === CACHING.ETag)
    return { status: 304, headers: CACHING, body: "" };

  const range = requestedRange(request, size);
  return {
    status: range ? 206 : 200,
    headers: {
      ...CACHING,
      "Content-Type": mediaType,
      "Accept-Ranges": "bytes",
      "Content-Length": String(range ? range.end - range.start + 1 : size),
      ...(range && { "Content-Range": `bytes ${range.start}-${range.end}/${size}` }),
    },
    body: request.method === "HEAD" ? "" : await ctx.storage.read(grant.key, range),
  };
}
