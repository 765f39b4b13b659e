import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { watchNetwork } from "./network";

onlineManager.setEventListener(watchNetwork);

function isOnline(): boolean {
  return onlineManager.isOnline();
}

function watchOnline(onChange: (online: boolean) => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, isOnline);
}
