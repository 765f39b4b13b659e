// What the operating system tells an app, through the doubles in React Native's Jest preset.
import { AppState, type AppStateStatus, Linking } from "react-native";

function emit(addListener: unknown, type: string, event: unknown): void {
  const { calls, results } = (addListener as jest.Mock).mock;
  for (const [index, [listenedFor, listener]] of [...calls].entries()) {
    const removed = results[index]?.value.remove.mock.calls.length > 0;
    if (listenedFor === type && !removed) listener(event);
  }
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  emit(AppState.addEventListener, "change", state);
}

export function launchWithLink(url: string | null): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

export function followLink(url: string): void {
  emit(Linking.addEventListener, "url", { url });
}
