import type { Lift } from "@sidejudge/core";

import { ApiError, isGone } from "@/services/api/errors";

import type { Take } from "../types";
import type { LiftServer, QueuePorts } from "./ports";
import type { Shelf } from "./shelf";
import type { Failure, TakeEvent } from "./transitions";
import { uploadTake } from "./uploadTake";

/** Answers in the 400s that say nothing against the lift: signed out, timed out, too fast. */
const PASSING_STATUSES = [401, 408, 429];

export type Turn = {
  shelf: Shelf;
  ports: QueuePorts;
  signal: AbortSignal;
  onScored(lift: Lift): Promise<void>;
  onDiscarded(): void;
};

function failureOf(error: unknown): Omit<Failure, "atMs"> {
  if (!(error instanceof ApiError)) {
    return { message: "The video could not be read on this device.", retryable: true };
  }
  const { kind, status, code, message } = error;
  // An answer without a code is a proxy's or a Wi-Fi portal's, and not our server's refusal.
  const refused = kind === "refused" && code !== null;
  const passing = code === "chunk_corrupt" || PASSING_STATUSES.some((other) => other === status);
  return { message, retryable: !refused || passing };
}

/** The server holds the truth about progress, so a disk too full to note it stops nothing. */
async function note(take: Take, event: TakeEvent, { shelf }: Turn): Promise<void> {
  await shelf.apply(take.lift.id, event).catch(() => null);
}

function fail(take: Take, failure: Omit<Failure, "atMs">, turn: Turn): Promise<void> {
  return note(take, { type: "failed", ...failure, atMs: turn.ports.clock.nowMs() }, turn);
}

async function withdraw(take: Take, server: LiftServer, turn: Turn): Promise<void> {
  await server.remove(take.lift.id).catch((error: unknown) => {
    if (!isGone(error)) throw error;
  });
  await turn.shelf.remove(take.lift.id);
  turn.onDiscarded();
}

async function deliver(take: Take, server: LiftServer, turn: Turn): Promise<void> {
  const { id } = take.lift;
  const awaitingVerdict = take.status === "analysing";
  await note(take, { type: "uploadStarted" }, turn);
  const lift = await (awaitingVerdict ? server.read(id) : server.create(take.lift));

  if (lift.status === "scored") return turn.onScored(lift);
  if (lift.failure && (awaitingVerdict || !lift.failure.retryable)) {
    return fail(take, { ...lift.failure, inAnalysis: true }, turn);
  }
  // A server that has lost the take answers a retry by asking for it again.
  const { status } = lift.failure ? await server.retryAnalysis(id) : lift;
  if (status === "local" || status === "uploading") {
    await uploadTake(take, {
      server,
      files: turn.ports.files,
      clock: turn.ports.clock,
      onProgress: (fraction) => turn.shelf.showUploaded(id, fraction),
    });
  }
  await note(take, { type: "uploadFinished" }, turn);
}

/** Learns where the server is with a take, and moves it as far on as it can. Never rejects. */
export async function takeTurn(take: Take, turn: Turn): Promise<void> {
  const server = turn.ports.connect(turn.signal);
  const uploaded = (): number => turn.shelf.state.getState().uploaded[take.lift.id] ?? 0;
  const uploadedBefore = uploaded();
  try {
    await (take.status === "discarded" ? withdraw : deliver)(take, server, turn);
  } catch (error) {
    // Going offline or signing out cancels the turn, and uses up no retry.
    if (turn.signal.aborted) return;
    await fail(take, { ...failureOf(error), progressed: uploaded() > uploadedBefore }, turn);
  }
}
