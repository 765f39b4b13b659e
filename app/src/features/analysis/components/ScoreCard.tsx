import type { Lift, Verdict } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RefereeLights } from "@/components/common/RefereeLights";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { countOf } from "@/lib/format";

import { badgeObstacles } from "../badgeObstacles";
import { verdictLights } from "../verdictLights";
import { BadgeStatus } from "./BadgeStatus";
import { ScoreRing } from "./ScoreRing";

type ScoreCardProps = {
  verdict: Verdict;
  /** Null for the device's own verdict, which gives no badge. */
  lift: Lift | null;
};

const REVOKED = "A moderator reviewed this lift and revoked its badge.";

function tally({ reps }: Verdict): string {
  if (reps.length === 0) return "No rep found";
  const good = reps.filter(({ depthOk, lockoutOk }) => depthOk && lockoutOk).length;
  return `${good} of ${countOf(reps.length, "rep")} passed`;
}

export function ScoreCard({ verdict, lift }: ScoreCardProps): ReactElement {
  const obstacles = lift?.verifiedRevoked ? [REVOKED] : badgeObstacles(verdict);
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="label">
          Form score
        </Text>
        {lift ? <BadgeStatus lift={lift} /> : <Tag label="Provisional" tone="amber" icon="clock" />}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-4">
        <ScoreRing score={verdict.score} provisional={!lift} />
        <View className="grow items-center gap-3">
          <RefereeLights {...verdictLights(verdict)} />
          <Text variant="row">{tally(verdict)}</Text>
        </View>
      </View>
      {obstacles.length > 0 && (
        <View className="gap-1 border-t border-line pt-3">
          <Text variant="label" tone="amber">
            {lift ? "Why no badge" : "May cost the badge"}
          </Text>
          <Text>{obstacles.join(" ")}</Text>
        </View>
      )}
      {!lift && (
        <Text tone="muted" className="border-t border-line pt-3 text-[13px]">
          Judged on this device. The server checks the video again, and only it gives the badge.
        </Text>
      )}
    </Card>
  );
}
