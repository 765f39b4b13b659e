import { dotsPoints, type NewLift, shownBodyweight, shownLoad } from "@sidejudge/core";
import type { ReactElement } from "react";

import { StatTiles } from "@/components/common/StatTiles";
import { useUnit } from "@/features/account/hooks/useUnit";
import { formatDots } from "@/lib/format";

type LiftFiguresProps = {
  lift: Pick<NewLift, "weightKg" | "bodyweightKg" | "sex">;
  weightLabel?: string;
};

/** DOTS comes from the rule that the server uses too, so a lift shows it before it is sent. */
export function LiftFigures({
  lift: { weightKg, bodyweightKg, sex },
  weightLabel = "Weight",
}: LiftFiguresProps): ReactElement {
  const unit = useUnit();
  return (
    <StatTiles
      tiles={[
        { label: weightLabel, value: shownLoad(weightKg, unit), unit },
        { label: "DOTS", value: formatDots(dotsPoints(sex, bodyweightKg, weightKg)), accent: true },
        { label: "Bodyweight", value: shownBodyweight(bodyweightKg, unit), unit },
      ]}
    />
  );
}
