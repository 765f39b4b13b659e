import { AppState } from "react-native";

/** iOS's `inactive`, as under a banner or Control Centre, still shows the app and runs its camera. */
export function isInBackground(state = AppState.currentState): boolean {
  return state === "background";
}

/** Calls back each time the app returns to the foreground. */
export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn();
  });
  return () => subscription.remove();
}
