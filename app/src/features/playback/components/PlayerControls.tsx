import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

import type { Playback } from "../hooks/usePlayback";

const SLOWEST_RATE = 0.25;

type PlayerControlsProps = {
  playback: Playback;
  /** Null where there is nothing to draw. */
  overlayShown: boolean | null;
  onToggleOverlay: () => void;
};

export function PlayerControls({
  playback: { transport, playing, toggle },
  overlayShown,
  onToggleOverlay,
}: PlayerControlsProps): ReactElement {
  const [rate, setRate] = useState(1);
  const [muted, setMuted] = useState(true);

  function slowDown(): void {
    const next = rate === SLOWEST_RATE ? 1 : rate / 2;
    transport.setRate(next);
    setRate(next);
  }

  function toggleSound(): void {
    transport.setMuted(!muted);
    setMuted(!muted);
  }

  return (
    <View className="flex-row items-center gap-1 px-2 pb-2">
      <IconButton icon="chevron-left" label="Previous frame" onPress={() => transport.step(-1)} />
      <IconButton
        variant="outline"
        icon={playing ? "pause" : "play"}
        label={playing ? "Pause" : "Play"}
        onPress={toggle}
      />
      <IconButton icon="chevron-right" label="Next frame" onPress={() => transport.step(1)} />
      <View className="flex-1" />
      <Pressable
        role="button"
        aria-label={`Speed ${rate}×`}
        onPress={slowDown}
        className="h-11 min-w-11 items-center justify-center rounded-full px-2 active:bg-raised"
      >
        <Text tone={rate === 1 ? "ink" : "lime"} className="font-figure">{`${rate}×`}</Text>
      </Pressable>
      {overlayShown !== null && (
        <IconButton
          icon="activity"
          label={overlayShown ? "Hide skeleton and bar path" : "Show skeleton and bar path"}
          tone={overlayShown ? "lime" : "ink"}
          onPress={onToggleOverlay}
        />
      )}
      <IconButton
        icon={muted ? "volume-x" : "volume-2"}
        label={muted ? "Turn sound on" : "Turn sound off"}
        onPress={toggleSound}
      />
    </View>
  );
}
