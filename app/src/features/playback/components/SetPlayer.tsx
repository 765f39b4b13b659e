import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { EmptyView } from "@/components/common/EmptyView";

import type { CallFocus, JudgedSet } from "../types";
import { PlayerDeck, Stage } from "./PlayerDeck";

/** Playback opens this long before the first rep, past the set-up. */
const LEAD_IN_MS = 700;

type LoadedPlayerProps = {
  uri: string;
  set: JudgedSet;
  focus: CallFocus | null;
  /** Gives the video's present address, for one that expires. */
  renewUri?: () => Promise<string | null>;
};

/** Holds on to its first address, so that a newly signed one does not restart the video. */
function LoadedPlayer({ uri, set, focus, renewUri }: LoadedPlayerProps): ReactElement {
  const [source, setSource] = useState({
    uri,
    startMs: Math.max((set.reps[0]?.timing.startMs ?? 0) - LEAD_IN_MS, 0),
    broken: false,
  });
  const latestUri = async (): Promise<string> => (await renewUri?.()) ?? source.uri;

  async function recover(startMs: number): Promise<void> {
    const latest = await latestUri();
    setSource({ uri: latest, startMs, broken: latest === source.uri });
  }

  async function retry(): Promise<void> {
    setSource({ ...source, uri: await latestUri(), broken: false });
  }

  if (source.broken) {
    return (
      <EmptyView
        icon="video-off"
        message="The video could not be played."
        action={{ label: "Retry", onPress: retry }}
      />
    );
  }
  return <PlayerDeck key={source.uri} {...source} set={set} focus={focus} onError={recover} />;
}

type SetPlayerProps = Omit<LoadedPlayerProps, "uri"> & {
  /** Undefined while the video is being opened, and null where there is none. */
  uri: string | null | undefined;
};

export function SetPlayer({ uri, ...props }: SetPlayerProps): ReactElement {
  return (
    <View
      role="group"
      aria-label="Video"
      className="overflow-hidden rounded-card border border-line bg-bar"
    >
      {uri === undefined && <Stage track={props.set.track} />}
      {uri === null && <EmptyView icon="video-off" message="This lift has no video." />}
      {uri ? <LoadedPlayer uri={uri} {...props} /> : null}
    </View>
  );
}
