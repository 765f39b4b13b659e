import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useSpaceWarning } from "@/features/queue/hooks/useSpaceWarning";

import { FRAMING_ADVICE } from "../framing";
import type { Filming } from "../hooks/useFilming";

function trackingNotice({ tracking, sight, readout }: Filming): string | null {
  if (tracking === "failed") {
    return readout.sight
      ? "Live tracking stopped. The set is still scored, but may not earn the badge."
      : "Live tracking didn't start. The set is still scored, but can't earn the badge.";
  }
  if (!sight) return "Starting live tracking, which the badge needs…";
  if (sight.framing === "whole") return null;
  // Whoever can read the screen is near it, so an empty frame means that they stand too close.
  return FRAMING_ADVICE[sight.framing === "nobody" ? "tooClose" : sight.framing];
}

function Notice({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-2 self-center rounded-control bg-black/80 px-3 py-2">
      <Icon name={icon} size={16} tone="ink" />
      <Text tone="ink" className="shrink font-strong">
        {text}
      </Text>
    </View>
  );
}

export function CameraNotices({ filming }: { filming: Filming }): ReactElement {
  const { countdownS, feed, recorder } = filming;
  const spaceWarning = useSpaceWarning();
  const advice = trackingNotice(filming);
  return (
    <View className="gap-1.5">
      <View aria-live="polite">{advice !== null && <Notice icon="maximize" text={advice} />}</View>
      {spaceWarning !== null && <Notice icon="hard-drive" text={spaceWarning} />}
      {countdownS !== null && (
        <Notice icon="clock" text={`Starts when you're in frame, or in ${countdownS} s`} />
      )}
      {feed.sound === "off" && recorder.phase === "idle" && (
        <Notice icon="mic-off" text="No microphone, so no sound" />
      )}
    </View>
  );
}
