import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { countOf } from "@/lib/format";

type RepCountProps = { seenReps: number; plannedReps: number };

/** Counts from the moment it is shown, so that reps from before the take are left out. */
export function RepCount({ seenReps, plannedReps }: RepCountProps): ReactElement {
  const [repsBefore] = useState(seenReps);
  const reps = seenReps - repsBefore;
  return (
    <View
      accessible
      role="img"
      aria-label={`${reps} of ${countOf(plannedReps, "rep")}`}
      className="min-h-11 justify-center rounded-full bg-black/80 px-4"
    >
      <Text variant="number" className="text-[21px]">{`${reps}/${plannedReps}`}</Text>
    </View>
  );
}
