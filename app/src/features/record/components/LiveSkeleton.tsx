import type { Size } from "@sidejudge/pose";
import type { ReactElement } from "react";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import { COLORS, type Tone } from "@/lib/theme";

import type { SkeletonPaths } from "../skeletonPaths";

const LivePath = Animated.createAnimatedComponent(Path);

type LiveSkeletonProps = { paths: SharedValue<SkeletonPaths | null>; frame: Size; tone: Tone };

export function LiveSkeleton({ paths, frame, tone }: LiveSkeletonProps): ReactElement {
  const bones = useAnimatedProps(() => ({ d: paths.get()?.bones ?? "" }));
  const joints = useAnimatedProps(() => ({ d: paths.get()?.joints ?? "" }));
  const line = Math.max(frame.width, frame.height) / 200;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`}>
      <G fill="none" strokeLinecap="round">
        <LivePath
          testID="skeleton"
          animatedProps={bones}
          stroke={COLORS[tone]}
          strokeWidth={line}
        />
        <LivePath animatedProps={joints} stroke={COLORS.white} strokeWidth={line * 2.4} />
      </G>
    </Svg>
  );
}
