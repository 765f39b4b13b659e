import AsyncStorage from "@react-native-async-storage/async-storage";

// It is stored, because a magic link can finish the sign-in in another tab or after a restart.
const KEY = "sidejudge.waitingLink";

/** Keeps the path of a link that came before the sign-in. */
export function holdLink(path: string): Promise<void> {
  return AsyncStorage.setItem(KEY, path);
}

export async function takeHeldLink(): Promise<string | null> {
  const path = await AsyncStorage.getItem(KEY);
  if (path) await AsyncStorage.removeItem(KEY);
  return path;
}
