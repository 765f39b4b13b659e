import { formatProgress } from "@/lib/format";

import { wasRefused } from "./machine/transitions";
import type { Take } from "./types";

export type TakeDescription = {
  /** The status, in a word or two. */
  status: string;
  tone: "muted" | "lime" | "amber" | "red";
  /** What happens next, in a few words. */
  next: string;
  /** From 0 to 1, where there is a bar to show. */
  progress: number | null;
};

type Circumstances = { online: boolean; uploaded: number; analysed: number | null; nowMs: number };

const WAITS_FOR_SIGNAL = "Sends when online";

function nextTry(retryAtMs: number | null, { online, nowMs }: Circumstances): string {
  if (retryAtMs === null) return "Retry when ready";
  if (!online) return WAITS_FOR_SIGNAL;
  const waitS = Math.ceil((retryAtMs - nowMs) / 1000);
  if (waitS <= 0) return "Retrying";
  return `Retry in ${waitS < 60 ? `${waitS} sec` : `${Math.ceil(waitS / 60)} min`}`;
}

/** To a lifter, "Failed" alone says that the lift was missed. */
function whatFailed(take: Take): string {
  if (take.inAnalysis) return "Analysis failed";
  return wasRefused(take) ? "Upload refused" : "Upload failed";
}

export function describeAnalysis(online: boolean, analysed: number | null): TakeDescription {
  const status = "Analysing…";
  if (!online) return { status, tone: "muted", next: "Verdict when online", progress: null };
  const next = analysed === null ? "With the judge" : formatProgress(analysed);
  return { status, tone: "lime", next, progress: analysed };
}

export function describeTake(take: Take, circumstances: Circumstances): TakeDescription {
  const { online, uploaded, analysed } = circumstances;
  switch (take.status) {
    case "draft":
    case "discarded":
      return { status: "Not submitted", tone: "amber", next: "Tap to review", progress: null };
    case "local": {
      const next = online ? "Waiting its turn" : WAITS_FOR_SIGNAL;
      return { status: "Local", tone: "muted", next, progress: null };
    }
    case "uploading": {
      const next = online ? formatProgress(uploaded) : "Resumes when online";
      return { status: "Uploading", tone: online ? "lime" : "muted", next, progress: uploaded };
    }
    case "analysing":
      return describeAnalysis(online, analysed);
    case "failed": {
      const next = wasRefused(take) ? "Not scored" : nextTry(take.retryAtMs, circumstances);
      return { status: whatFailed(take), tone: "red", next, progress: null };
    }
  }
}
