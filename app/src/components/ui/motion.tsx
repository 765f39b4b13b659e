import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { MOTION } from "@/lib/theme";

export { useReducedMotion };

/** Runs from 0 to 1 on mount. Under reduced motion it starts at 1. */
function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION.fadeMs }));
  }, [progress]);
  return progress;
}

/** Fills its parent. */
export function FadeIn({ children }: PropsWithChildren): ReactElement {
  const entrance = useEntrance();
  const fade = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  return <Animated.View style={[{ flex: 1 }, fade]}>{children}</Animated.View>;
}

/** Brings in something that was just achieved. */
export function Pop({ children }: PropsWithChildren): ReactElement {
  const { from, peak, peakAt } = MOTION.popScale;
  const entrance = useEntrance();
  const style = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ scale: interpolate(entrance.get(), [0, peakAt, 1], [from, peak, 1]) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Fills its parent. */
export function Pulse({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const dimming = withTiming(MOTION.pulseOpacity, { duration: MOTION.pulseMs });
    opacity.set(withRepeat(dimming, -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ flex: 1 }, pulse]}>{children}</Animated.View>;
}
