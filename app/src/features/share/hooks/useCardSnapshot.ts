import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { RefObject } from "react";
import type { View } from "react-native";

import type { Snapshot } from "@/services/device/sharing.types";
import { takeSnapshot } from "@/services/device/snapshot";

export function useCardSnapshot(
  cardRef: RefObject<View | null>,
): UseMutationResult<Snapshot, Error, void> {
  return useMutation({
    async mutationFn() {
      const snapshot = cardRef.current && (await takeSnapshot(cardRef.current).catch(() => null));
      if (!snapshot) throw new Error("The card could not be drawn.");
      return snapshot;
    },
    networkMode: "always",
    meta: { silent: true },
  });
}
