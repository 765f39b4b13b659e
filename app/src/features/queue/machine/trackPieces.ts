// The landmarks of a take that is being filmed, in one small file for each second or so.
import { LIMITS, type PoseTrack } from "@sidejudge/core";

import type { NewTake } from "../types";
import { storableFrames } from "./landmarksFile";
import type { QueuePorts } from "./ports";

export const TRACK_PIECE_MS = 1000;
const MOST_PIECES = Math.ceil((LIMITS.videoS * 1000) / TRACK_PIECE_MS);

/** Every path at which a take can have a piece, in order. */
export function piecePaths({ localVideoPath }: NewTake): string[] {
  return Array.from({ length: MOST_PIECES }, (_, index) => `${localVideoPath}.${index}.json`);
}

export function encodePiece(piece: PoseTrack): string {
  return JSON.stringify({ ...piece, frames: storableFrames(piece.frames) });
}

/** The track as far as it was saved, or null if none of it was. */
export async function joinPieces(
  take: NewTake,
  files: QueuePorts["files"],
): Promise<PoseTrack | null> {
  const pieces: PoseTrack[] = [];
  for (const path of piecePaths(take)) {
    const text = await files.readText(path);
    if (text === null) break;
    pieces.push(JSON.parse(text) as PoseTrack);
  }
  const [first] = pieces;
  if (!first) return null;
  const sameShape = pieces.filter(({ width }) => width === first.width);
  return { ...first, frames: sameShape.flatMap(({ frames }) => frames) };
}
