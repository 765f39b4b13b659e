import { Circle, useFont } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Area, CartesianChart, Line, Scatter, useChartPressState } from "victory-native";

import { FONT_FILES } from "@/lib/fonts";
import { COLORS, FONTS } from "@/lib/theme";

import { timeTicks, valueRange } from "../axes";
import type { TrendPoint } from "../trend";

export type TrendCanvasProps = {
  points: TrendPoint[];
  ceiling: number;
  selected: number;
  onSelect: (index: number) => void;
};

/** Hold and slide to choose a point. */
export function TrendCanvas({
  points,
  ceiling,
  selected,
  onSelect,
}: TrendCanvasProps): ReactElement {
  const font = useFont(FONT_FILES[FONTS.mono], 11);
  const { state: press } = useChartPressState({ x: 0, y: { value: 0 } });
  const { matchedIndex } = press;
  useAnimatedReaction(
    () => matchedIndex.get(),
    (index) => {
      if (index >= 0) scheduleOnRN(onSelect, index);
    },
  );

  const ticks = timeTicks(points);
  const axis = { font, labelColor: COLORS.label, lineColor: COLORS.line, labelOffset: 8 };
  return (
    <CartesianChart
      data={points}
      xKey="timeMs"
      yKeys={["value"]}
      domain={{ y: valueRange(points, ceiling) }}
      domainPadding={{ left: 30, right: 30, top: 12 }}
      chartPressState={press}
      xAxis={{
        ...axis,
        lineWidth: 0,
        tickValues: [...ticks.keys()],
        formatXLabel: (timeMs) => ticks.get(timeMs) ?? "",
      }}
      yAxis={[{ ...axis, tickCount: 4 }]}
    >
      {({ points: { value: line }, chartBounds }) => {
        const marked = line[selected];
        return (
          <>
            <Area points={line} y0={chartBounds.bottom} color={COLORS.lime} opacity={0.07} />
            <Line points={line} color={COLORS.lime} strokeWidth={2} strokeJoin="round" />
            <Scatter points={line} radius={2.5} color={COLORS.lime} />
            {marked && <Marker x={marked.x} y={marked.y ?? 0} />}
          </>
        );
      }}
    </CartesianChart>
  );
}

function Marker({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={10} color={COLORS.lime} opacity={0.2} />
      <Circle cx={x} cy={y} r={5} color={COLORS.lime} />
    </>
  );
}
