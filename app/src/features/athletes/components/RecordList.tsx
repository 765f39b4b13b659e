import { useNavigation } from "@react-navigation/native";
import { type LiftSummary, wearsBadge } from "@sidejudge/core";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MediaRow } from "@/components/common/MediaRow";
import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { IconButton } from "@/components/ui/icon-button";
import { useUnit } from "@/features/account/hooks/useUnit";
import { LiftThumbnail } from "@/features/lifts/components/LiftThumbnail";
import { liftTitle } from "@/features/lifts/wording";
import { formatDay } from "@/lib/format";

function RecordRow({ lift }: { lift: LiftSummary }): ReactElement {
  const navigation = useNavigation();
  const title = liftTitle(lift, useUnit());
  return (
    <MediaRow
      leading={
        <View>
          <LiftThumbnail lift={lift} className="h-12 w-10" />
          <View className="absolute -bottom-1 -right-1.5">
            {wearsBadge(lift) && <VerifiedBadge compact />}
          </View>
        </View>
      }
      title={title}
      detail={formatDay(lift.recordedAt)}
      onPress={() => navigation.navigate("LiftDetail", { liftId: lift.id })}
      action={
        <IconButton
          icon="share"
          tone="body"
          label={`Share PR: ${title}`}
          className="-ml-3 -mr-2.5"
          onPress={() => navigation.navigate("SharePr", { liftId: lift.id })}
        />
      }
    />
  );
}

type RecordListProps = { label: string; records: readonly LiftSummary[] };

export function RecordList({ label, records }: RecordListProps): ReactElement {
  return (
    <View role="list" aria-label={label} className="-mx-4">
      {records.map((lift) => (
        <View key={lift.id} role="listitem">
          <RecordRow lift={lift} />
        </View>
      ))}
    </View>
  );
}
