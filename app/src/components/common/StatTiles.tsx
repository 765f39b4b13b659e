import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

type StatTile = {
  label: string;
  value: string | number;
  unit?: string;
  /** Marks the key figure. */
  accent?: boolean;
  onPress?: () => void;
};

/** Fits the longest label at the usual text size. */
const LEAST_WIDTH = 88;

/** A row of figures, three across at most, and fewer under large text. */
export function StatTiles({ tiles }: { tiles: readonly StatTile[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ label, value, unit, accent, onPress }) => (
        <Card
          key={label}
          accessible
          accent={accent}
          onPress={onPress}
          className="min-h-[76px] grow justify-between gap-2 p-3 pr-0"
          style={{ flexBasis: LEAST_WIDTH * fontScale }}
        >
          <Text variant="label" tone={accent ? "lime" : "label"} className="tracking-[0.66px]">
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1">
            <Text variant="number" className="text-[19px]">
              {value}
            </Text>
            {unit ? <Text variant="detail">{unit}</Text> : null}
          </View>
        </Card>
      ))}
    </View>
  );
}
