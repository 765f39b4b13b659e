import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useOnline } from "@/services/device/connectivity";

import { describeTake, type TakeDescription } from "../describeTake";
import type { Take } from "../types";
import { useAnalysisProgress } from "./useAnalysisProgress";
import { useTakeQueue } from "./useTakeQueue";

const SECOND_MS = 1000;

/** The time to the second. It renders anew each second only while `ticking`. */
function useNowMs(ticking: boolean): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = ticking ? setInterval(onTick, SECOND_MS) : undefined;
      return () => clearInterval(timer);
    },
    [ticking],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(Date.now() / SECOND_MS) * SECOND_MS);
}

export function useTakeDescription(take: Take): TakeDescription {
  const online = useOnline();
  const uploaded = useStore(useTakeQueue().state, (state) => state.uploaded[take.lift.id] ?? 0);
  const nowMs = useNowMs(take.status === "failed" && take.retryAtMs !== null);
  const analysed = useAnalysisProgress(take.lift.id);
  return describeTake(take, { online, uploaded, analysed, nowMs });
}
