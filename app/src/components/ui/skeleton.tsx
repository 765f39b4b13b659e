import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { cn } from "@/lib/cn";
import { COLORS } from "@/lib/theme";

const PULSE_MS = 800;

/** A pulsing block in the shape of what is loading. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View aria-hidden className={cn("overflow-hidden rounded-inner", className)}>
      <Animated.View style={[{ flex: 1, backgroundColor: COLORS.raised }, pulse]} />
    </View>
  );
}
