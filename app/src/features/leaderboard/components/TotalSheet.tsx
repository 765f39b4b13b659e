import {
  type BoardRow,
  DISCIPLINE_NAMES,
  formatLoad,
  shownBodyweight,
  shownLoad,
} from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/common/MenuRow";
import { StatTiles } from "@/components/common/StatTiles";
import { Sheet } from "@/components/ui/sheet";
import { useUnit } from "@/features/account/hooks/useUnit";
import { formatDots } from "@/lib/format";

type TotalSheetProps = {
  total: BoardRow;
  onOpenLift: (liftId: string) => void;
  onClose: () => void;
};

/** Offers the three lifts that make up a total. */
export function TotalSheet({ total, onOpenLift, onClose }: TotalSheetProps): ReactElement {
  const unit = useUnit();
  return (
    <Sheet open title={total.athlete.displayName} onClose={onClose}>
      <StatTiles
        tiles={[
          { label: "Total", value: shownLoad(total.weightKg, unit), unit },
          { label: "DOTS", value: formatDots(total.dots), accent: true },
          { label: "Bodyweight", value: shownBodyweight(total.bodyweightKg, unit), unit },
        ]}
      />
      <View>
        {total.lifts.map(({ id, discipline, weightKg, reps }) => (
          <MenuRow
            key={id}
            icon="play-circle"
            label={DISCIPLINE_NAMES[discipline]}
            value={`${formatLoad(weightKg, unit)} × ${reps}`}
            onPress={() => onOpenLift(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
