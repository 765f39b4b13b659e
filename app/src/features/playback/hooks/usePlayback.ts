import { useIsFocused } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useStore } from "zustand";

import { Transport } from "../transport";

export type Playback = {
  player: VideoPlayer;
  transport: Transport;
  playing: boolean;
  toggle: () => void;
  durationMs: number | null;
};

type PlaybackOptions = { startMs: number; onError: (atMs: number) => void };

export function usePlayback(uri: string, { startMs, onError }: PlaybackOptions): Playback {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    // The lifter's music keeps playing.
    created.audioMixingMode = "mixWithOthers";
  });
  const transport = useMemo(() => new Transport(player, startMs), [player, startMs]);
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: false });
  const durationMs = useStore(transport.durationMs);
  const focused = useIsFocused();

  const reportError = useEffectEvent(onError);
  useEffect(() => transport.watchLoading((atMs) => reportError(atMs)), [transport]);
  useEffect(() => (isPlaying ? transport.follow() : undefined), [isPlaying, transport]);
  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);

  const toggle = (): void => (isPlaying ? player.pause() : player.play());
  return { player, transport, playing: isPlaying, toggle, durationMs };
}
