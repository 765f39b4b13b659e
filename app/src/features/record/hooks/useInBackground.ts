import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { isInBackground } from "@/services/device/foreground";

export function useInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const watcher = AppState.addEventListener("change", setAppState);
    return () => watcher.remove();
  }, []);
  return isInBackground(appState);
}
