import { retryDelayS, STATUSES_BEFORE, type Verdict } from "@sidejudge/core";
import type { Size } from "@sidejudge/pose";

import type { Take } from "../types";

export type Failure = Pick<Take, "inAnalysis"> & {
  message: string;
  retryable: boolean;
  /** Whether the server has more of the take than before this try. */
  progressed?: boolean;
  atMs: number;
};

export type TakeEvent =
  | { type: "tracked"; frameSize: Size }
  | { type: "judgedOnDevice"; verdict: Verdict | null }
  | { type: "submitted"; saveToPhotos: boolean }
  | { type: "photosSettled" }
  | { type: "uploadStarted" }
  | { type: "uploadFinished" }
  | ({ type: "failed" } & Failure)
  | { type: "retryAsked" }
  | { type: "discarded" };

function enter(
  take: Take,
  status: "uploading" | "analysing" | "failed",
  changes: Partial<Take>,
): Take {
  const allowed = STATUSES_BEFORE[status].some((before) => before === take.status);
  return allowed ? { ...take, ...changes, status } : take;
}

function retrySchedule(take: Take, { retryable, progressed, atMs }: Failure): Partial<Take> {
  if (!retryable) return { retryAtMs: null };
  // A try brought forward by a reconnect or a return to the app is free.
  if (!progressed && take.retryAtMs !== null && atMs < take.retryAtMs) return {};
  const attempts = progressed ? 1 : take.attempts + 1;
  const delayS = retryDelayS(attempts);
  return { attempts, retryAtMs: delayS === null ? null : atMs + delayS * 1000 };
}

/** The take after an event. One that does not apply in its status gives the same object back. */
export function advance(take: Take, event: TakeEvent): Take {
  switch (event.type) {
    case "tracked":
      return { ...take, frameSize: event.frameSize };
    case "judgedOnDevice":
      return { ...take, provisional: event.verdict };
    case "submitted":
      if (take.status !== "draft") return take;
      return { ...take, status: "local", photosPending: event.saveToPhotos };
    case "photosSettled":
      return { ...take, photosPending: false };
    case "uploadStarted":
      return enter(take, "uploading", { onServer: true });
    case "uploadFinished":
      return enter(take, "analysing", { lastError: null });
    case "failed":
      return enter(take, "failed", {
        ...retrySchedule(take, event),
        lastError: event.message,
        inAnalysis: event.inAnalysis,
      });
    case "retryAsked":
      return take.status === "failed" ? { ...take, attempts: 0, retryAtMs: 0 } : take;
    case "discarded":
      return { ...take, status: "discarded", photosPending: false };
  }
}

/** Whether the take waits because the server turned it down, and not because the retries ran out. */
export function wasRefused({ status, retryAtMs, attempts }: Take): boolean {
  return status === "failed" && retryAtMs === null && retryDelayS(Math.max(attempts, 1)) !== null;
}

/** Whether the queue has business with the server for this take, without being asked. */
export function needsServer(take: Take): boolean {
  switch (take.status) {
    case "draft":
      return false;
    case "local":
    case "uploading":
    case "analysing":
      return true;
    case "failed":
      return take.retryAtMs !== null;
    case "discarded":
      return take.onServer;
  }
}
