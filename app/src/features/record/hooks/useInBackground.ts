import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** iOS's `inactive`, as under a banner or Control Centre, leaves the camera running. */
export function useInBackground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const watcher = AppState.addEventListener("change", setAppState);
    return () => watcher.remove();
  }, []);
  return appState === "background";
}
