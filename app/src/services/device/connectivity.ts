import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { watchNetwork } from "./network";

onlineManager.setEventListener(watchNetwork);

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function watchOnline(onChange: (online: boolean) => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, isOnline);
}
