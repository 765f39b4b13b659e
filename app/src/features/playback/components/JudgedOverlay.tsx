import type { PoseTrack } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";
import { type StoreApi, useStore } from "zustand";

import { CallLight } from "@/components/common/RefereeLights";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/format";
import { COLORS } from "@/lib/theme";

import { overlayShapes } from "../overlayShapes";
import type { CallFocus, JudgedSet } from "../types";
import { CALL_TITLES, CALL_WORDS, describeMargin } from "../wording";

const CALL_COLORS = { pass: COLORS.green, fail: COLORS.red, unclear: COLORS.amber };

/** Under half a frame: the margin is true of the deciding frame alone. */
const SAME_FRAME_MS = 8;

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

/** The skeleton and the bar's path, and on a deciding frame the call's lines and margin. */
export function JudgedOverlay({ set, playhead, focus }: JudgedOverlayProps): ReactElement {
  const tMs = useStore(playhead);
  const rep = focus && set.reps[focus.repIndex];
  const asked = rep && { name: focus.call, call: rep[focus.call], ...rep.evidence[focus.call] };
  const decided = asked && Math.abs(asked.tMs - tMs) < SAME_FRAME_MS ? asked : null;
  const shapes = overlayShapes(set, tMs, decided?.name ?? null);

  return (
    <View className="pointer-events-none absolute inset-0">
      {shapes && (
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${set.track.width} ${set.track.height}`}
        >
          <Stroke d={shapes.skeleton} stroke={COLORS.white} width={1.5} />
          {decided ? (
            <>
              <Stroke d={shapes.level} stroke={COLORS.white} width={1.5} strokeDasharray="5 6" />
              <Stroke d={shapes.limb} stroke={CALL_COLORS[decided.call]} width={4} />
            </>
          ) : (
            <Stroke d={shapes.barPath} stroke={COLORS.lime} width={3} />
          )}
        </Svg>
      )}
      {rep && decided && (
        <View
          role="status"
          className="m-2 flex-row items-center gap-2 self-start rounded-inner bg-black/80 px-2.5 py-2"
        >
          <CallLight call={decided.call} />
          <Text tone="ink" className="shrink font-strong text-[13px]">
            {joinDetails(
              `Rep ${rep.repIndex + 1}`,
              `${CALL_TITLES[decided.name]} ${CALL_WORDS[decided.call]}`,
              describeMargin(decided, set.heightCm),
            )}
          </Text>
        </View>
      )}
    </View>
  );
}
