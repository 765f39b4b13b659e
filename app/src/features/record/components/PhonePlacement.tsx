import type { Discipline } from "@sidejudge/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { COLORS } from "@/lib/theme";

import { type Placement, PLACEMENTS } from "../placements";

type SketchProps = { viewBox: string; caption: string; children: ReactNode };

function Sketch({ viewBox, caption, children }: SketchProps): ReactElement {
  return (
    <View className="flex-1 gap-2">
      <View aria-hidden className="h-[124px] rounded-inner bg-bar p-1.5">
        <Svg width="100%" height="100%" viewBox={viewBox}>
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            {children}
          </G>
        </Svg>
      </View>
      <Text variant="detail" tone="ink" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

function Beam({ d }: { d: string }): ReactElement {
  return <Path d={d} fill={COLORS.lime} fillOpacity={0.1} />;
}

/** The lifter faces down the page, with the bar across it. */
function FromAbove({ bearingDeg }: Placement): ReactElement {
  return (
    <Sketch viewBox="-100 -45 155 125" caption="Four steps away">
      <G transform={`rotate(${bearingDeg})`}>
        <Beam d="M0 86L-44 -10H44Z" />
        <Path d="M-10 88H10" stroke={COLORS.lime} strokeWidth={5} />
      </G>
      <Path d="M-7 4L-10 20M7 4L10 20" stroke={COLORS.muted} strokeWidth={6} />
      <Path d="M-38 0H38" stroke={COLORS.label} />
      <Path d="M-30 -9V9M30 -9V9" stroke={COLORS.label} strokeWidth={5} />
      <Path d="M-12 0H12" stroke={COLORS.ink} strokeWidth={9} />
      <Circle cy={2} r={7} fill={COLORS.ink} stroke={COLORS.bar} />
    </Sketch>
  );
}

function FromTheSide({ lensHeight, limbs, head, plate, furniture = "" }: Placement): ReactElement {
  const { name, y } = lensHeight;
  return (
    <Sketch viewBox="125 0 160 125" caption={name}>
      <Beam d={`M147 ${y}L225 3H283V120H195Z`} />
      <Path d="M127 121H283" stroke={COLORS.firm} />
      <Path d={`M140 ${y + 12}V108L131 120M140 108L149 120${furniture}`} stroke={COLORS.label} />
      <Rect x={133} y={y - 12} width={14} height={24} rx={3} stroke={COLORS.lime} />
      <Circle cx={plate.x} cy={plate.y} r={11} fill={COLORS.raised} stroke={COLORS.label} />
      <Path d={limbs} stroke={COLORS.ink} strokeWidth={5} />
      <Circle cx={head.x} cy={head.y} r={6} fill={COLORS.ink} />
    </Sketch>
  );
}

export function PhonePlacement({ discipline }: { discipline: Discipline }): ReactElement {
  const placement = PLACEMENTS[discipline];
  return (
    <Card>
      <View className="flex-row gap-2">
        <FromAbove {...placement} />
        <FromTheSide {...placement} />
      </View>
      <Text tone="muted">{placement.advice}</Text>
    </Card>
  );
}
