import type { Lift } from "@sidejudge/core";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { FocusProps } from "@/features/playback/types";

import { BadgeConditions } from "./BadgeConditions";
import { DeductionList } from "./DeductionList";
import { FeedbackList } from "./FeedbackList";
import { RepList } from "./RepList";
import { ScoreCard } from "./ScoreCard";

type VerdictReportProps = FocusProps & {
  lift: Lift;
  afterScore?: ReactNode;
  beforeReps?: ReactNode;
};

/** All that the server found of a lift. Nothing, for one that is not scored. */
export function VerdictReport({
  lift,
  afterScore,
  beforeReps,
  ...focusProps
}: VerdictReportProps): ReactElement | null {
  const { verdict } = lift;
  if (!verdict) return null;
  return (
    <View className="gap-6">
      <View className="gap-2">
        <ScoreCard verdict={verdict} lift={lift} />
        {afterScore}
      </View>
      <FeedbackList feedback={verdict.feedback} lifterId={lift.userId} />
      {beforeReps}
      <RepList reps={verdict.reps} lifterId={lift.userId} {...focusProps} />
      <DeductionList deductions={verdict.deductions} />
      <BadgeConditions conditions={verdict.conditions} />
    </View>
  );
}
