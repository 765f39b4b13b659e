import type { LiftSummary } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

import { BadgeStatus } from "./BadgeStatus";

/** The verdict in brief, for above a video that pushes the whole of it off a phone's screen. */
export function VerdictLine({ lift }: { lift: LiftSummary }): ReactElement {
  return (
    <View
      role="group"
      aria-label="Verdict"
      className="flex-row flex-wrap items-center justify-between gap-2"
    >
      <View accessible className="flex-row items-baseline gap-1.5">
        <Text variant="label">Form</Text>
        <Text variant="number">{lift.formScore}</Text>
        <Text variant="detail">/ 100</Text>
      </View>
      <BadgeStatus lift={lift} />
    </View>
  );
}
