import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { COLORS, FONTS } from "@/lib/theme";

import type { Angles } from "../hooks/useLiveReadout";

/** An input's text, unlike a Text's children, can be set without a render. */
const LiveText = Animated.createAnimatedComponent(TextInput);

type AngleReadoutsProps = { angles: SharedValue<Angles | null> };
type AngleProps = AngleReadoutsProps & { label: string; joint: keyof Angles };

function Angle({ angles, label, joint }: AngleProps): ReactElement {
  const figure = useAnimatedProps(() => {
    const degrees = angles.get()?.[joint] ?? null;
    const text = degrees === null ? "–" : `${Math.round(degrees)}°`;
    return { text, defaultValue: text };
  });
  return (
    <View className="flex-1 items-center">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <LiveText
        aria-label={`${label} angle`}
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.4}
        animatedProps={figure}
        style={styles.figure}
      />
    </View>
  );
}

export function AngleReadouts({ angles }: AngleReadoutsProps): ReactElement {
  return (
    <View className="flex-row">
      <Angle angles={angles} label="Knee" joint="kneeDeg" />
      <Angle angles={angles} label="Hip" joint="hipDeg" />
      <Angle angles={angles} label="Elbow" joint="elbowDeg" />
    </View>
  );
}

// Reanimated's components drop class names in a browser.
const styles = StyleSheet.create({
  figure: {
    width: "100%",
    minHeight: 44,
    padding: 0,
    color: COLORS.ink,
    fontFamily: FONTS.figure,
    fontSize: 30,
    textAlign: "center",
  },
});
