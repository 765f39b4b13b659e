import type { Call } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { cn } from "@/lib/cn";

/** Each call has a shape and a word, so that none rests on colour alone. */
const LIGHTS: Record<Call, { fill: string; icon: IconName; word: string }> = {
  pass: { fill: "bg-green", icon: "check", word: "passed" },
  fail: { fill: "bg-red", icon: "x", word: "failed" },
  unclear: { fill: "bg-amber", icon: "minus", word: "unclear" },
};

const DIAMETERS = { small: 20, large: 44 };
type LightSize = keyof typeof DIAMETERS;

type CallLightProps = {
  /** Null is a light that is still off. */
  call: Call | null;
  size?: LightSize;
  /** What was called, for screen readers. Leave out where text beside the light says it all. */
  subject?: string;
};

export function CallLight({ call, size = "small", subject }: CallLightProps): ReactElement {
  const light = call && LIGHTS[call];
  const diameter = DIAMETERS[size];
  return (
    <View
      accessible={Boolean(subject)}
      role={subject ? "img" : undefined}
      aria-label={subject && `${subject}: ${light?.word ?? "not judged yet"}`}
      className={cn(
        "items-center justify-center rounded-full",
        light?.fill ?? "border border-label/50 bg-raised",
      )}
      style={{ width: diameter, height: diameter }}
    >
      {light && <Icon name={light.icon} size={Math.round(diameter * 0.62)} tone="page" />}
    </View>
  );
}

type RefereeLightsProps = Record<"depth" | "lockout" | "video", Call | null>;

/** The three lights that carry every verdict. */
export function RefereeLights({ depth, lockout, video }: RefereeLightsProps): ReactElement {
  const calls = { Depth: depth, Lockout: lockout, Video: video };
  return (
    <View className="flex-row">
      {Object.entries(calls).map(([subject, call]) => (
        <View key={subject} className="min-w-[60px] items-center gap-2 px-1.5">
          <CallLight call={call} size="large" subject={subject} />
          <Text aria-hidden variant="detail">
            {subject}
          </Text>
        </View>
      ))}
    </View>
  );
}
