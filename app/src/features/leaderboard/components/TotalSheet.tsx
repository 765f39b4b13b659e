import { type BoardRow, DISCIPLINE_NAMES, formatLoad } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MenuRow } from "@/components/common/MenuRow";
import { Sheet } from "@/components/ui/sheet";
import { useUnit } from "@/features/account/hooks/useUnit";
import { LiftFigures } from "@/features/analysis/components/LiftFigures";

type TotalSheetProps = {
  total: BoardRow;
  onOpenLift: (liftId: string) => void;
  onClose: () => void;
};

/** Offers the three lifts that make up a total. */
export function TotalSheet({ total, onOpenLift, onClose }: TotalSheetProps): ReactElement {
  const unit = useUnit();
  return (
    <Sheet open title={`Total by ${total.athlete.displayName}`} onClose={onClose}>
      <LiftFigures lift={total} weightLabel="Total" />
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
