import { BADGE_MIN_SCORE, type BadgeCondition, type BadgeConditionId } from "@sidejudge/core";
import { type ReactElement, useState } from "react";

import { CallLight } from "@/components/common/RefereeLights";
import { Button } from "@/components/ui/button";

import { FindingRow, Findings } from "./Findings";

const TITLES: Record<BadgeConditionId, string> = {
  score: `Score of ${BADGE_MIN_SCORE} or more`,
  depth: "Depth on every rep",
  lockout: "Lockout on every rep",
  reps: "All reps done",
  bar: "Hands on a bar",
  visible: "Whole body in view",
  uncut: "No cuts",
  recordedInApp: "Recorded in the app",
  original: "Video not used before",
};

/** What stands between the lift and the badge, and on request all that was checked. */
export function BadgeConditions({ conditions }: { conditions: BadgeCondition[] }): ReactElement {
  const [allShown, setAllShown] = useState(false);
  const unmet = conditions.filter(({ met }) => !met);
  const met = conditions.filter((condition) => condition.met);
  return (
    <Findings
      title="Badge conditions"
      aside={`${met.length} of ${conditions.length} met`}
      action={
        met.length > 0 && (
          <Button
            variant="outline"
            icon={allShown ? "chevron-up" : "chevron-down"}
            label={`${allShown ? "Hide" : "Show"} the ${met.length} met`}
            className="mt-2"
            onPress={() => setAllShown(!allShown)}
          />
        )
      }
      note="The badge covers what the video shows. The load and the bodyweight are the lifter's word."
    >
      {[...unmet, ...(allShown ? met : [])].map((condition) => (
        <FindingRow
          key={condition.id}
          leading={<CallLight call={condition.met ? "pass" : "fail"} subject="Condition" />}
          title={TITLES[condition.id]}
          text={condition.detail}
        />
      ))}
    </Findings>
  );
}
