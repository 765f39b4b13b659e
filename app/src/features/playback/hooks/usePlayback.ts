import { useIsFocused } from "@react-navigation/native";
import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useMemo, useState } from "react";

import { Transport } from "../transport";

export type Playback = {
  player: VideoPlayer;
  transport: Transport;
  playing: boolean;
  /** Null until the video has loaded, and for a browser's recording that states none. */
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
  const [durationS, setDurationS] = useState<number>();
  const focused = useIsFocused();

  useEventListener(player, "statusChange", ({ status }) => {
    const atMs = transport.playhead.getState();
    if (status === "error") onError(atMs);
    if (status === "readyToPlay" && durationS === undefined) {
      setDurationS(player.duration);
      // A seek that was asked for while the video loaded may have been dropped.
      transport.seek(atMs);
    }
  });
  useEffect(() => (isPlaying ? transport.follow() : undefined), [isPlaying, transport]);
  useEffect(() => {
    if (!focused) player.pause();
  }, [focused, player]);

  const durationMs = durationS && Number.isFinite(durationS) ? durationS * 1000 : null;
  return { player, transport, playing: isPlaying, durationMs };
}
