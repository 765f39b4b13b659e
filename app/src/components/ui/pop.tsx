import type { ReactElement, ReactNode } from "react";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useEntrance } from "./use-entrance";

/** Brings in something that was just achieved. */
export function Pop({ children }: { children: ReactNode }): ReactElement {
  const entrance = useEntrance();
  const style = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ scale: interpolate(entrance.get(), [0, 0.7, 1], [0.9, 1.03, 1]) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
