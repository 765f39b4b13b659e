import {
  chunkSpan,
  UPLOAD_PARTS,
  type UploadPart,
  type UploadReply,
  type UploadSizes,
} from "@sidejudge/core";

import type { Take } from "../types";
import type { Clock, LiftServer, QueuePorts } from "./ports";
import { partPaths } from "./takeRecord";

/** Enough to keep the link busy while replies travel back. */
const CHUNKS_AT_ONCE = 3;
/** A slower chunk fills the link by itself. Others beside it would only run into the timeout. */
const QUICK_CHUNK_MS = 5000;

type Upload = Pick<QueuePorts, "files" | "clock"> & {
  server: Pick<LiftServer, "upload">;
  onProgress(fraction: number): void;
};

type Gap = { part: UploadPart; index: number; offset: number; length: number };

function gapsIn(reply: UploadReply, sizes: UploadSizes): Gap[] {
  if (!("missing" in reply)) return [];
  return UPLOAD_PARTS.flatMap((part) =>
    reply.missing[part].map((index) => ({
      part,
      index,
      ...chunkSpan(sizes[`${part}Bytes`], index),
    })),
  );
}

/**
 * Sends one chunk at a time until the link proves quick. After a failure nothing new starts, and
 * what is under way may still arrive.
 */
async function sendEach(
  gaps: Gap[],
  clock: Clock,
  send: (gap: Gap) => Promise<void>,
): Promise<void> {
  const underWay = new Set<Promise<unknown>>();
  const errors: unknown[] = [];
  let room = 1;
  for (const gap of gaps) {
    while (underWay.size >= room) await Promise.race(underWay);
    if (errors.length > 0) break;
    const beganAtMs = clock.nowMs();
    const sending = send(gap)
      .catch((error: unknown) => errors.push(error))
      .then(() => {
        room = clock.nowMs() - beganAtMs < QUICK_CHUNK_MS ? CHUNKS_AT_ONCE : 1;
        underWay.delete(sending);
      });
    underWay.add(sending);
  }
  await Promise.all(underWay);
  if (errors.length > 0) throw errors[0];
}

/** Asks the server what it lacks of a take and sends that, so no try repeats an earlier one. */
export async function uploadTake(
  take: Take,
  { server, files, clock, onProgress }: Upload,
): Promise<void> {
  const paths = partPaths(take.localVideoPath);
  const sizes = {
    videoBytes: await files.sizeOf(paths.video),
    thumbnailBytes: await files.sizeOf(paths.thumbnail),
    landmarksBytes: await files.sizeOf(paths.landmarks),
  };
  const totalBytes = sizes.videoBytes + sizes.thumbnailBytes + sizes.landmarksBytes;
  const gaps = gapsIn(await server.upload(take.lift.id, sizes), sizes);
  let missingBytes = gaps.reduce((sum, gap) => sum + gap.length, 0);
  onProgress(1 - missingBytes / totalBytes);

  await sendEach(gaps, clock, async ({ part, index, ...span }) => {
    await files.withChunk(paths[part], span, (chunk) =>
      server.upload(take.lift.id, sizes, { ...chunk, part, index }),
    );
    missingBytes -= span.length;
    onProgress(1 - missingBytes / totalBytes);
  });
}
