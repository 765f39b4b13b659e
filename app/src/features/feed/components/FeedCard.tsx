import { useNavigation } from "@react-navigation/native";
import { DISCIPLINE_NAMES, type LiftSummary, shownLoad, wearsBadge } from "@sidejudge/core";
import { memo, type ReactElement } from "react";
import { Pressable } from "react-native";

import { VerifiedBadge } from "@/components/common/VerifiedBadge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Box } from "@/components/ui/plain";
import { Text } from "@/components/ui/text";
import { useUnit } from "@/features/account/hooks/useUnit";
import { Byline } from "@/features/lifts/components/Byline";
import { LiftThumbnail } from "@/features/lifts/components/LiftThumbnail";
import { liftTitle } from "@/features/lifts/wording";
import { ReactionBar } from "@/features/reactions/components/ReactionBar";
import { formatClock, formatDots } from "@/lib/format";

type FeedCardProps = { lift: LiftSummary };

function Poster({ lift }: FeedCardProps): ReactElement {
  return (
    <LiftThumbnail lift={lift} className="aspect-[3/4] w-[42%] max-w-[148px]">
      <Box className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-full bg-black/80 px-2 py-1">
        <Icon name="play" size={11} tone="ink" />
        <Text variant="detail" tone="ink">
          {formatClock(lift.durationS ?? 0)}
        </Text>
      </Box>
    </LiftThumbnail>
  );
}

function Figure({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <Box className="grow gap-0.5">
      <Text variant="label">{label}</Text>
      <Text variant="number">{value}</Text>
    </Box>
  );
}

function Scoreline({ lift }: FeedCardProps): ReactElement {
  const unit = useUnit();
  return (
    <Box className="flex-1 justify-between gap-2">
      <Box className="items-start gap-1">
        <Text variant="label" tone="body">
          {DISCIPLINE_NAMES[lift.discipline]}
        </Text>
        <Box className="mb-1 w-full flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="headline" className="text-[36px] tracking-[-1.4px]">
            {shownLoad(lift.weightKg, unit)}
          </Text>
          <Text variant="row" tone="muted">{`${unit} × ${lift.reps}`}</Text>
        </Box>
        {wearsBadge(lift) && <VerifiedBadge />}
      </Box>
      <Box className="flex-row flex-wrap gap-x-4 border-t border-line pt-2.5">
        <Figure label="DOTS" value={formatDots(lift.dots)} />
        <Figure label="Form" value={lift.formScore ?? "–"} />
      </Box>
    </Box>
  );
}

export const FeedCard = memo(function FeedCard({ lift }: FeedCardProps): ReactElement {
  const navigation = useNavigation();
  const title = liftTitle(lift, useUnit());
  const liftId = lift.id;
  return (
    <Box className="px-4 pb-3">
      <Card
        role="article"
        aria-label={`${lift.athlete.displayName}: ${title}`}
        className="gap-0 overflow-hidden p-0"
      >
        <Byline lift={lift} />
        <Pressable
          role="button"
          onPress={() => navigation.navigate("LiftDetail", { liftId })}
          className="gap-3 px-4 active:opacity-70"
        >
          <Box className="flex-row gap-3.5">
            <Poster lift={lift} />
            <Scoreline lift={lift} />
          </Box>
          {lift.caption ? <Text numberOfLines={3}>{lift.caption}</Text> : null}
        </Pressable>
        <Box className="px-4 py-3">
          <ReactionBar
            lift={lift}
            onComments={() => navigation.navigate("LiftDetail", { liftId, section: "comments" })}
          />
        </Box>
      </Card>
    </Box>
  );
});
