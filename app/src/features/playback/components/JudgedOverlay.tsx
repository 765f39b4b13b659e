import type { PoseTrack } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";
import { type StoreApi, useStore } from "zustand";

import { COLORS } from "@/lib/theme";

import { decidedCall } from "../decidedCall";
import { overlayShapes } from "../overlayShapes";
import type { CallFocus, JudgedSet } from "../types";

const CALL_COLORS = { pass: COLORS.green, fail: COLORS.red, unclear: COLORS.amber };

/** Edged in black, so that it reads over a bright wall as well as a dark one. */
function Stroke({
  width,
  ...props
}: PathProps & { d: string; width: number }): ReactElement | null {
  if (!props.d) return null;
  const line: PathProps = {
    fill: "none",
    strokeLinecap: "round",
    strokeLinejoin: "round",
    vectorEffect: "non-scaling-stroke",
    ...props,
  };
  return (
    <>
      <Path {...line} stroke={COLORS.black} strokeOpacity={0.45} strokeWidth={width + 2} />
      <Path {...line} strokeWidth={width} />
    </>
  );
}

type JudgedOverlayProps = {
  set: JudgedSet & { track: PoseTrack };
  playhead: StoreApi<number>;
  focus: CallFocus | null;
};

/** The skeleton and the bar's path, and on a deciding frame the call's lines. */
export function JudgedOverlay({ set, playhead, focus }: JudgedOverlayProps): ReactElement | null {
  const tMs = useStore(playhead);
  const decided = decidedCall(set.reps, focus, tMs);
  const shapes = overlayShapes(set, tMs, decided?.call ?? null);
  if (!shapes) return null;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${set.track.width} ${set.track.height}`}>
        <Stroke d={shapes.skeleton} stroke={COLORS.white} width={1.5} />
        {decided ? (
          <>
            <Stroke d={shapes.level} stroke={COLORS.lime} width={2} strokeDasharray="6 8" />
            <Stroke d={shapes.limb} stroke={CALL_COLORS[decided.outcome]} width={4} />
          </>
        ) : (
          <Stroke d={shapes.barPath} stroke={COLORS.lime} width={3} />
        )}
      </Svg>
    </View>
  );
}
