import { AppState } from "react-native";

/** Calls back each time the app returns to the foreground. */
export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") onReturn();
  });
  return () => subscription.remove();
}
