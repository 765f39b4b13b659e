import { type Lift, type Verdict, wearsBadge } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { RefereeLights } from "@/components/common/RefereeLights";
import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Card } from "@/components/ui/card";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { countOf } from "@/lib/format";

import { badgeObstacles } from "../badgeObstacles";
import { verdictLights } from "../verdictLights";
import { ScoreRing } from "./ScoreRing";

type ScoreCardProps = {
  verdict: Verdict;
  /** Null for the device's own verdict, which gives no badge. */
  lift: Lift | null;
};

function BadgeStatus({ lift }: Pick<ScoreCardProps, "lift">): ReactElement {
  if (!lift) return <Tag label="Provisional" tone="amber" icon="clock" />;
  if (wearsBadge(lift)) return <VerifiedBadge />;
  return lift.verifiedRevoked ? (
    <Tag label="Badge revoked" tone="red" />
  ) : (
    <Tag label="Not verified" />
  );
}

function tally({ reps }: Verdict): string {
  if (reps.length === 0) return "No rep found";
  const good = reps.filter(({ depthOk, lockoutOk }) => depthOk && lockoutOk).length;
  return `${good} of ${countOf(reps.length, "rep")} passed`;
}

export function ScoreCard({ verdict, lift }: ScoreCardProps): ReactElement {
  const obstacles = badgeObstacles(verdict);
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="label">
          Form score
        </Text>
        <BadgeStatus lift={lift} />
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
