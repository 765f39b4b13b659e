import { BADGE_MIN_SCORE } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { COLORS } from "@/lib/theme";

const SIZE = 92;
const STROKE = 7;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: "none" };
const AROUND = 2 * Math.PI * RING.r;

type ScoreRingProps = { score: number; provisional: boolean };

/** Lime is kept for a score that the server gave and that is enough for the badge. */
export function ScoreRing({ score, provisional }: ScoreRingProps): ReactElement {
  const goodColor = provisional ? COLORS.body : COLORS.lime;
  return (
    <View
      accessible
      role="img"
      aria-label={`${provisional ? "Provisional" : "Form"} score ${score} out of 100`}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={COLORS.selected} />
        {score > 0 && (
          <Circle
            {...RING}
            stroke={score >= BADGE_MIN_SCORE ? goodColor : COLORS.amber}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * score) / 100, AROUND]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="headline" allowFontScaling={false} className="text-[32px]">
          {score}
        </Text>
        <Text variant="detail" allowFontScaling={false}>
          / 100
        </Text>
      </View>
    </View>
  );
}
