import { useNavigation } from "@react-navigation/native";
import { estimatedMaxKg, type LiftSummary, shownLoad } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { DISCIPLINE_CHOICES } from "@/lib/choices";
import { joinDetails } from "@/lib/format";

/** The way from the Profile to Progress. The best estimates always come from the user's PRs. */
export function ProgressCard({ records }: { records: readonly LiftSummary[] }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  return (
    <Card onPress={() => navigation.navigate("Progress")}>
      <View className="flex-row items-center gap-2">
        <Icon name="trending-up" size={18} tone="lime" />
        <Text variant="panel" className="grow">
          Progress
        </Text>
        <Text variant="detail" className="shrink">
          {joinDetails("Est. 1RM", unit)}
        </Text>
        <Icon name="chevron-right" size={17} tone="label" />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {DISCIPLINE_CHOICES.map(({ value, label }) => {
          const estimates = records.filter((lift) => lift.discipline === value).map(estimatedMaxKg);
          const lifted = estimates.length > 0;
          return (
            <View key={value} className="min-w-[20%] grow gap-1">
              <Text variant="detail" tone="label">
                {label}
              </Text>
              <Text variant="number" tone={lifted ? "ink" : "label"}>
                {lifted ? shownLoad(Math.max(...estimates), unit) : "–"}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
