import type { Discipline } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/lib/format";
import { COLORS } from "@/lib/theme";

import { PLACEMENTS } from "../placements";

export function PhonePlacement({ discipline }: { discipline: Discipline }): ReactElement {
  const { advice, lensHeight, limbs, head, plate, furniture = "" } = PLACEMENTS[discipline];
  const lensY = lensHeight.y;
  return (
    <Card>
      <View aria-hidden className="h-[130px]">
        <Svg width="100%" height="100%" viewBox="0 0 300 130">
          <Path d={`M34 ${lensY}L215 2H298V120H150Z`} fill={COLORS.lime} fillOpacity={0.08} />
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            <Path d="M2 121H298" stroke={COLORS.firm} />
            <Path d={`M26 ${lensY}V108L17 120M26 108L35 120${furniture}`} stroke={COLORS.label} />
            <Rect
              x={19}
              y={lensY - 13}
              width={14}
              height={26}
              rx={3}
              fill={COLORS.page}
              stroke={COLORS.lime}
            />
            <Circle cx={plate.x} cy={plate.y} r={11} fill={COLORS.raised} stroke={COLORS.label} />
            <Path d={limbs} stroke={COLORS.ink} strokeWidth={5} />
            <Circle cx={head.x} cy={head.y} r={6} fill={COLORS.ink} />
            <Circle cx={plate.x} cy={plate.y} r={3} fill={COLORS.lime} />
          </G>
        </Svg>
      </View>
      <View className="gap-1">
        <Text variant="detail" tone="ink">
          {joinDetails("Four steps away", lensHeight.name)}
        </Text>
        <Text tone="muted">{advice}</Text>
      </View>
    </Card>
  );
}
