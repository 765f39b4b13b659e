import { BADGE_MIN_SCORE, type BadgeCondition, type BadgeConditionId } from "@sidejudge/core";
import type { ReactElement } from "react";

import { CallLight } from "@/components/common/RefereeLights";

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

export function BadgeConditions({ conditions }: { conditions: BadgeCondition[] }): ReactElement {
  const unmet = conditions.filter(({ met }) => !met);
  const met = conditions.filter((condition) => condition.met);
  return (
    <Findings
      title="Badge conditions"
      aside={`${met.length} of ${conditions.length} met`}
      note="The badge covers what the video shows. The load and the bodyweight are the lifter's word."
    >
      {[...unmet, ...met].map((condition) => (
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
