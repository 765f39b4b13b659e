import { useNavigation } from "@react-navigation/native";
import {
  formatBodyweight,
  type LiftComment,
  type LiftSummary,
  type ModerationCase,
  type Report,
} from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MediaRow } from "@/components/common/MediaRow";
import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { LiftThumbnail } from "@/features/lifts/components/LiftThumbnail";
import { liftTitle } from "@/features/lifts/wording";
import { countOf, formatAgo, formatDots, joinDetails } from "@/lib/format";

import { caseUnderReview, type ItemUnderReview } from "../rulings";

function LiftLink({
  lift,
  comment,
}: {
  lift: LiftSummary;
  comment: LiftComment | null;
}): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const claim = joinDetails(
    `BW ${formatBodyweight(lift.bodyweightKg, unit)}`,
    `${formatDots(lift.dots)} DOTS`,
  );
  return (
    <MediaRow
      leading={<LiftThumbnail lift={lift} className="h-14 w-11" />}
      title={liftTitle(lift, unit)}
      detail={comment ? lift.athlete.displayName : claim}
      trailing={<Icon name="chevron-right" size={17} tone="label" />}
      onPress={() =>
        navigation.navigate("LiftDetail", {
          liftId: lift.id,
          section: comment ? "comments" : undefined,
        })
      }
      className="-mx-4 border-y border-line"
    />
  );
}

function ReportNote({ report }: { report: Report }): ReactElement {
  const { reason, reporter, createdAt } = report;
  return (
    <View role="listitem" className="gap-0.5">
      <Text>{reason}</Text>
      <Text variant="detail" tone="label">
        {joinDetails(reporter?.displayName ?? "Automatic check", formatAgo(createdAt))}
      </Text>
    </View>
  );
}

type CaseCardProps = { moderationCase: ModerationCase; onReview: (item: ItemUnderReview) => void };

export function CaseCard({ moderationCase, onReview }: CaseCardProps): ReactElement {
  const { lift, comment, reports } = moderationCase;
  const item = caseUnderReview(moderationCase);
  const title = comment
    ? `Comment by ${comment.author.displayName}`
    : `Lift by ${lift?.athlete.displayName}`;
  return (
    <View className="px-4 pb-3">
      <Card role="article" aria-label={title}>
        <Text variant="panel">{title}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          {reports.length > 0 && (
            <Tag label={countOf(reports.length, "report")} tone="amber" icon="flag" />
          )}
          {item?.hidden && <Tag label="Hidden" tone="red" icon="eye-off" />}
          {item?.badged && <VerifiedBadge />}
        </View>
        {comment && <Text className="rounded-inner bg-raised p-3">{comment.body}</Text>}
        {lift && <LiftLink lift={lift} comment={comment} />}
        {reports.length > 0 && (
          <View role="list" aria-label="Reports" className="gap-3">
            {reports.map((report) => (
              <ReportNote key={report.id} report={report} />
            ))}
          </View>
        )}
        {item && (
          <Button variant="outline" icon="shield" label="Decide" onPress={() => onReview(item)} />
        )}
      </Card>
    </View>
  );
}
