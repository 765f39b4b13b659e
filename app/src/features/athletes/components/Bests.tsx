import { useNavigation } from "@react-navigation/native";
import {
  type Discipline,
  DISCIPLINE_NAMES,
  DISCIPLINES,
  type LiftSummary,
  shownLoad,
  wearsBadge,
} from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Section } from "@/components/common/Section";
import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { formatDots } from "@/lib/format";

type BestProps = { discipline: Discipline; lift: LiftSummary | undefined };

function Best({ discipline, lift }: BestProps): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  return (
    <Card
      accessible
      onPress={lift && (() => navigation.navigate("LiftDetail", { liftId: lift.id }))}
      className="grow basis-2/5 gap-1 p-3"
    >
      <View className="min-h-[18px] flex-row items-center justify-between gap-1">
        <Text variant="label" className="shrink tracking-[0.66px]">
          {DISCIPLINE_NAMES[discipline]}
        </Text>
        {lift && wearsBadge(lift) && <VerifiedBadge compact />}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title" tone={lift ? "ink" : "label"}>
          {lift ? shownLoad(lift.weightKg, unit) : "–"}
        </Text>
        {lift && <Text tone="muted" className="font-strong">{`${unit} × ${lift.reps}`}</Text>}
      </View>
      <Text variant="detail" tone={lift ? "muted" : "label"}>
        {lift ? `${formatDots(lift.dots)} DOTS` : "No lift yet"}
      </Text>
    </Card>
  );
}

/** The heaviest lift in each discipline. */
export function Bests({ bests }: { bests: readonly LiftSummary[] }): ReactElement | null {
  if (bests.length === 0) return null;
  return (
    <Section title="Bests">
      <View className="flex-row flex-wrap gap-2">
        {DISCIPLINES.map((discipline) => (
          <Best
            key={discipline}
            discipline={discipline}
            lift={bests.find((best) => best.discipline === discipline)}
          />
        ))}
      </View>
    </Section>
  );
}
