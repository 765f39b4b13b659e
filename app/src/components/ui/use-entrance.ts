import { useEffect } from "react";
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { FADE_MS } from "@/lib/theme";

/** Runs from 0 to 1 on mount. Under reduced motion it starts at 1. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FADE_MS }));
  }, [progress]);
  return progress;
}
