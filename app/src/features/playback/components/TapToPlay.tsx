import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "@/components/ui/icon";

import type { Playback } from "../hooks/usePlayback";

type TapToPlayProps = { playback: Playback; startMs: number };

/** Lies over the video. Keyboards and screen readers have the Play button below it. */
export function TapToPlay({ playback, startMs }: TapToPlayProps): ReactElement {
  // Later the disc would cover the frame that someone has stopped to study.
  const untouched = useStore(playback.transport.playhead, (tMs) => tMs === startMs);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={playback.toggle}
      className="absolute inset-0 items-center justify-center active:bg-black/20"
    >
      {untouched && !playback.playing && (
        <View className="size-14 items-center justify-center rounded-full bg-black/60 pl-1">
          <Icon name="play" size={24} tone="ink" />
        </View>
      )}
    </Pressable>
  );
}
