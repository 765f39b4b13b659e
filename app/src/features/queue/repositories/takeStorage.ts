import AsyncStorage from "@react-native-async-storage/async-storage";

import { watchOtherTabs } from "@/services/device/otherTabs";

import type { TakeStorage } from "../machine/ports";

const PREFIX = "sidejudge.take.";

function liftIdsIn(keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}

export const takeStorage: TakeStorage = {
  liftIds: async () => liftIdsIn(await AsyncStorage.getAllKeys()),
  read: (liftId) => AsyncStorage.getItem(PREFIX + liftId),
  write: (liftId, record) => AsyncStorage.setItem(PREFIX + liftId, record),
  remove: (liftId) => AsyncStorage.removeItem(PREFIX + liftId),
  watch: (onChange) => watchOtherTabs((key) => liftIdsIn([key]).forEach((id) => onChange(id))),
};
