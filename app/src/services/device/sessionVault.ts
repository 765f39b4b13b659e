import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Session, sessionSchema } from "@sidejudge/core";
import * as SecureStore from "expo-secure-store";

import type { SessionVault } from "./sessionVault.types";

const TOKENS_KEY = "sidejudge.tokens";
const USER_KEY = "sidejudge.user";

// An upload can need a refresh just after the phone was locked.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain outlasts an uninstall and the user does not, so a new install is signed out. */
async function load(): Promise<Session | null> {
  const [tokens, user] = await Promise.all([
    SecureStore.getItemAsync(TOKENS_KEY, KEYCHAIN),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (!tokens || !user) return null;
  return sessionSchema.parse({ ...JSON.parse(tokens), user: JSON.parse(user) });
}

let held: Promise<Session | null> | undefined;

export const sessionVault: SessionVault = {
  read: () => (held ??= load().catch(() => null)),
  async write(session) {
    held = Promise.resolve(session);
    if (session) {
      const { user, ...tokens } = session;
      await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN);
      await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
    } else {
      await SecureStore.deleteItemAsync(TOKENS_KEY, KEYCHAIN);
      await AsyncStorage.removeItem(USER_KEY);
    }
  },
  watch() {
    // A phone runs one copy of the app.
  },
};
