import {
  chunkSpan,
  UPLOAD_PARTS,
  type UploadPart,
  type UploadReply,
  type UploadSizes,
} from "@sidejudge/core";

import type { Take } from "../types";
import type { LiftServer, QueuePorts } from "./ports";
import { partPaths } from "./takeRecord";

/** Enough to keep the link busy while replies travel back. */
const CHUNKS_AT_ONCE = 3;

type Upload = {
  server: LiftServer;
  files: QueuePorts["files"];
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

/** After a failure nothing new starts, and what is under way may still arrive. */
async function sendEach(gaps: Gap[], send: (gap: Gap) => Promise<void>): Promise<void> {
  const waiting = [...gaps];
  const errors: unknown[] = [];
  async function lane(): Promise<void> {
    for (let gap = waiting.shift(); gap && errors.length === 0; gap = waiting.shift()) {
      await send(gap).catch((error: unknown) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: CHUNKS_AT_ONCE }, lane));
  if (errors.length > 0) throw errors[0];
}

/** Asks the server what it lacks of a take and sends that, so no try repeats an earlier one. */
export async function uploadTake(take: Take, { server, files, onProgress }: Upload): Promise<void> {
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

  await sendEach(gaps, async ({ part, index, ...span }) => {
    await files.withChunk(paths[part], span, (chunk) =>
      server.upload(take.lift.id, sizes, { ...chunk, part, index }),
    );
    missingBytes -= span.length;
    onProgress(1 - missingBytes / totalBytes);
  });
}
