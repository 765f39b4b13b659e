import { useState } from "react";

import { useSocketEvent } from "@/services/socket/hooks";

/** How far the server's analysis is, from 0 to 1. Null until the socket has said. */
export function useAnalysisProgress(liftId: string): number | null {
  const [progress, setProgress] = useState<number | null>(null);
  useSocketEvent("analysis.progress", (event) => {
    if (event.liftId === liftId) setProgress(event.progress);
  });
  return progress;
}
