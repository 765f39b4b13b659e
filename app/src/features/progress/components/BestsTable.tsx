import { useNavigation } from "@react-navigation/native";
import { formatLoad } from "@sidejudge/core";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Section } from "@/components/common/Section";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { cn } from "@/lib/cn";
import { countOf, formatDay } from "@/lib/format";

import type { RepBest } from "../bests";

const ROW = "-mx-4 min-h-12 flex-row items-center gap-2 border-b border-divider px-4";

export function BestsTable({ bests }: { bests: RepBest[] }): ReactElement {
  return (
    <Section title="Bests by reps" className="gap-0">
      {bests.map((best) => (
        <BestRow key={best.reps} {...best} />
      ))}
    </Section>
  );
}

function BestRow({ reps, lift }: RepBest): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const repCount = (
    <Text variant="detail" className="min-w-16">
      {countOf(reps, "rep")}
    </Text>
  );

  if (!lift) {
    return (
      <View accessible className={ROW}>
        {repCount}
        <Text tone="label">Not yet</Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("LiftDetail", { liftId: lift.id })}
      className={cn(ROW, "active:bg-raised")}
    >
      {repCount}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1.5">
        <Text variant="number">{formatLoad(lift.weightKg, unit)}</Text>
        <Text variant="detail">{formatDay(lift.recordedAt)}</Text>
      </View>
      <Icon name="chevron-right" size={17} tone="label" />
    </Pressable>
  );
}
