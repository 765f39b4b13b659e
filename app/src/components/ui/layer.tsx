import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useLayerFocus } from "./keyboard";
import { useEntrance } from "./use-entrance";

// The web's portal hands its child a ref.
type LayerProps = { ref?: Ref<View>; children: ReactNode };

/** The scrim that sheets and dialogs fade in on, over the whole window. */
export function Layer({ ref, children }: LayerProps): ReactElement {
  useLayerFocus();
  const entrance = useEntrance();
  const fade = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  return (
    <View ref={ref} accessibilityViewIsModal className="absolute inset-0 web:fixed">
      <Animated.View style={[{ flex: 1 }, fade]}>
        <View className="flex-1 bg-black/60">{children}</View>
      </Animated.View>
    </View>
  );
}
