import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Take } from "../types";
import { useTakeQueue } from "./useTakeQueue";

/** The account's lifts that are still on this device, oldest first. */
export function useTakes(): Take[] {
  return useStore(
    useTakeQueue().state,
    useShallow(({ takes }) => takes.filter(({ status }) => status !== "discarded")),
  );
}

/** False for the moment after a start in which the device's takes are still being read. */
export function useTakesLoaded(): boolean {
  return useStore(useTakeQueue().state, ({ loaded }) => loaded);
}

export function useTake(liftId: string): Take | undefined {
  return useTakes().find(({ lift }) => lift.id === liftId);
}
