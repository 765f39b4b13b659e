import { DISCIPLINE_NAMES, type Lift } from "@sidejudge/core";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pop } from "@/components/ui/motion";
import { Text } from "@/components/ui/text";
import { countOf } from "@/lib/format";
import { successHaptic } from "@/services/device/haptics";

/** Greets a lift that holds its athlete's record. */
export function RecordMoment({ lift }: { lift: Lift }): ReactElement {
  useEffect(() => {
    successHaptic();
  }, []);
  const discipline = DISCIPLINE_NAMES[lift.discipline].toLowerCase();
  return (
    <Pop>
      <View
        role="status"
        className="flex-row items-center gap-4 rounded-card border border-lime/30 bg-lime/10 p-4"
      >
        <View className="size-12 items-center justify-center rounded-full bg-lime">
          <Icon name="award" size={24} tone="onLime" />
        </View>
        <View className="flex-1">
          <Text variant="title" tone="lime">
            New PR
          </Text>
          <Text>{`Your heaviest ${discipline} for ${countOf(lift.reps, "rep")}.`}</Text>
        </View>
      </View>
    </Pop>
  );
}
