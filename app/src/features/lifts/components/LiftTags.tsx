import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Tag } from "@/components/ui/tag";
import { formatDay } from "@/lib/format";

import { restrictionOf } from "../restriction";

export function LiftTags({ lift }: { lift: LiftSummary }): ReactElement {
  const restriction = restrictionOf(lift);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {lift.isPR && <Tag label="PR" tone="lime" icon="award" />}
      {restriction && <Tag {...restriction} />}
      <Tag label={`${lift.sex} ${lift.weightClass} kg class`} />
      <Tag label={formatDay(lift.recordedAt)} icon="calendar" />
      {lift.gymName ? <Tag label={lift.gymName} icon="map-pin" /> : null}
    </View>
  );
}
