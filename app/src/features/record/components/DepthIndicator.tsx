import type { Discipline } from "@sidejudge/core";
import type { DepthLight } from "@sidejudge/judge/live";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Text } from "@/components/ui/text";
import { COLORS } from "@/lib/theme";

const LAMPS: DepthLight[] = ["red", "amber", "green"];
const LAMP = { width: 26, height: 26, borderRadius: 13 };
/** Quicker than the app's fades, since a lifter is at depth for only a moment. */
const SWITCH = { duration: 90 };

const WORDS: Record<Discipline, Record<DepthLight, string>> = {
  squat: { red: "High", amber: "Close", green: "Depth" },
  bench: { red: "High", amber: "Close", green: "Chest" },
  deadlift: { red: "Up", amber: "Close", green: "Floor" },
  ohp: { red: "Up", amber: "Close", green: "Chin" },
};

function Lamp({ colour, lit }: { colour: DepthLight; lit: boolean }): ReactElement {
  const glow = useAnimatedStyle(() => ({
    opacity: withTiming(lit ? 1 : 0.2, SWITCH),
    transform: [{ scale: withTiming(lit ? 1 : 0.6, SWITCH) }],
  }));
  return <Animated.View style={[LAMP, { backgroundColor: COLORS[colour] }, glow]} />;
}

type DepthIndicatorProps = { discipline: Discipline; light: DepthLight | null };

export function DepthIndicator({ discipline, light }: DepthIndicatorProps): ReactElement {
  const word = light && WORDS[discipline][light];
  return (
    <View
      accessible
      role="img"
      aria-label={light ? `Depth light ${light}: ${word}` : "Depth light off"}
      className="min-h-11 flex-row items-center gap-1 rounded-full bg-black/80 pl-2.5 pr-3"
    >
      {LAMPS.map((colour) => (
        <Lamp key={colour} colour={colour} lit={colour === light} />
      ))}
      <Text
        variant="number"
        tone={light ?? "muted"}
        className="min-w-[72px] text-center text-[21px] uppercase"
      >
        {word ?? "–"}
      </Text>
    </View>
  );
}
