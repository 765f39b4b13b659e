import { VideoView } from "expo-video";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { usePlayback } from "../hooks/usePlayback";
import type { CallFocus, JudgedSet } from "../types";
import { JudgedOverlay } from "./JudgedOverlay";
import { PlayerCaption } from "./PlayerCaption";
import { PlayerControls } from "./PlayerControls";
import { Scrubber } from "./Scrubber";
import { TapToPlay } from "./TapToPlay";

/** Leaves room for the controls and a rep below an upright video. */
const TALLEST_SHARE = 0.5;
const FILL = { width: "100%", height: "100%" } as const;

type StageProps = Pick<JudgedSet, "track"> & { children?: ReactNode };

/** The black ground that the video is fitted into. */
export function Stage({ track, children }: StageProps): ReactElement {
  const [width, setWidth] = useState(0);
  const tallest = useWindowDimensions().height * TALLEST_SHARE;
  const fitted = track && width ? (width * track.height) / track.width : tallest;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="items-center justify-center bg-black"
      style={{ height: Math.min(fitted, tallest) }}
    >
      {children}
    </View>
  );
}

type PlayerDeckProps = {
  uri: string;
  set: JudgedSet;
  focus: CallFocus | null;
  startMs: number;
  onError: (atMs: number) => void;
};

/** One loaded video with its overlay and controls. */
export function PlayerDeck({ uri, set, focus, startMs, onError }: PlayerDeckProps): ReactElement {
  const { track, reps } = set;
  const playback = usePlayback(uri, { startMs, onError });
  const { transport } = playback;
  // Asking for a call's evidence brings a hidden overlay back.
  const [hiddenDuring, setHiddenDuring] = useState<CallFocus | null>();
  const overlayShown = hiddenDuring !== focus;

  const showEvidence = useEffectEvent(({ repIndex, call }: CallFocus) => {
    const evidence = reps[repIndex]?.evidence[call];
    if (evidence) transport.stopAt(evidence.tMs);
  });
  useEffect(() => {
    if (focus) showEvidence(focus);
  }, [focus]);

  return (
    <>
      <Stage track={track}>
        <VideoView
          player={playback.player}
          style={FILL}
          contentFit="contain"
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores rounded corners.
          surfaceType="textureView"
        />
        {track && overlayShown && (
          <JudgedOverlay set={{ ...set, track }} playhead={transport.playhead} focus={focus} />
        )}
        <TapToPlay playback={playback} startMs={startMs} />
      </Stage>
      {reps.length > 0 && <PlayerCaption set={set} playhead={transport.playhead} focus={focus} />}
      <Scrubber
        transport={transport}
        durationMs={playback.durationMs ?? track?.frames.at(-1)?.tMs ?? 0}
        reps={reps}
      />
      <PlayerControls
        playback={playback}
        overlayShown={track && overlayShown}
        onToggleOverlay={() => setHiddenDuring(overlayShown ? focus : undefined)}
      />
    </>
  );
}
