import type { ReactElement } from "react";
import { View } from "react-native";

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

/** A row of figures, three across at most. */
export function StatTiles({ tiles }: { tiles: readonly StatTile[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {tiles.map(({ label, value, unit, accent, onPress }) => (
        <Card
          key={label}
          accessible
          accent={accent}
          onPress={onPress}
          className="min-h-[76px] flex-1 justify-between gap-2 p-3 pr-1"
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
