import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Unit } from "@sidejudge/core";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import type { Facing } from "@/services/device/camera/types";
import { useSession } from "@/services/session/store";

import type { SetPlan } from "../setPlan";

export type RecordPreferences = {
  handsFree: boolean;
  facing: Facing;
  /** With the profile's bodyweight at the time, to tell which of the two is newer. */
  lastSet: { userId: string; plan: SetPlan; profileBodyweightKg: number; plateUnit?: Unit } | null;
};

/** What this device remembers from one set to the next. */
export const recordPreferences = createStore(
  persist((): RecordPreferences => ({ handsFree: true, facing: "back", lastSet: null }), {
    name: "sidejudge.record",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

// A bodyweight is personal, so it leaves the device with the sign-in.
useSession.subscribe((session, before) => {
  if (before.accountId && !session.accountId) recordPreferences.setState({ lastSet: null });
});
