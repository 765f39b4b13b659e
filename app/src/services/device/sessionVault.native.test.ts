import AsyncStorage from "@react-native-async-storage/async-storage";

import { sessionVault } from "./sessionVault";
import { sessionOf } from "../../../../test/native/account";
import { keychain } from "../../../../test/native/secure-store";

async function plainStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("tokens go to the secure store alone, and a sign-out leaves nothing", async () => {
  const session = sessionOf();
  await sessionVault.write(session);
  expect([...keychain.values()].join()).toContain(session.refreshToken);
  expect(await plainStorage()).toContain(session.user.id);
  expect(await plainStorage()).not.toMatch(/token/i);

  await sessionVault.write(null);
  expect(keychain.size).toBe(0);
  expect(await plainStorage()).toBe("[]");
});
