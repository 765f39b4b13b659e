import type { Discipline } from "@sidejudge/core";
import { type LiveReading, readLiveFrame, startLiveJudge } from "@sidejudge/judge/live";
import { useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { shallow } from "zustand/shallow";

import type { TrackedFrame } from "@/services/device/camera/types";

import { framingOf } from "../framing";
import type { Sight } from "../handsFree";
import { type SkeletonPaths, skeletonPaths } from "../skeletonPaths";

export type Angles = Pick<LiveReading, "kneeDeg" | "hipDeg" | "elbowDeg">;

export type LiveReadout = {
  /** These two change with every frame, so they reach the screen without a render. */
  skeleton: SharedValue<SkeletonPaths | null>;
  angles: SharedValue<Angles | null>;
  /** Changes a few times in a rep. Null until the first frame. */
  sight: Sight | null;
  read(frame: TrackedFrame): void;
};

export function useLiveReadout(discipline: Discipline): LiveReadout {
  const [judge] = useState(() => startLiveJudge(discipline));
  const skeleton = useSharedValue<SkeletonPaths | null>(null);
  const angles = useSharedValue<Angles | null>(null);
  const [sight, setSight] = useState<Sight | null>(null);
  const lastSight = useRef(sight);

  function read({ pose, size }: TrackedFrame): void {
    const reading = readLiveFrame(judge, pose, size.width / size.height);
    const { kneeDeg, hipDeg, elbowDeg, light, reps, moving, inFrame } = reading;
    skeleton.set(pose && skeletonPaths(pose, size));
    angles.set({ kneeDeg, hipDeg, elbowDeg });

    const seen = { light, reps, moving, framing: framingOf(pose, inFrame) };
    if (!shallow(seen, lastSight.current)) setSight(seen);
    lastSight.current = seen;
  }

  return { skeleton, angles, sight, read };
}
