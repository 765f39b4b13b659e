import { useNavigation } from "@react-navigation/native";
import { DISCIPLINE_NAMES, formatLoad, type LiftSummary, wearsBadge } from "@sidejudge/core";
import type { ReactElement } from "react";

import { IconDisc } from "@/components/common/IconDisc";
import { MediaRow } from "@/components/common/MediaRow";
import { Icon } from "@/components/ui/icon";
import { useUnit } from "@/features/account/hooks/useUnit";
import { Remark } from "@/features/analysis/components/Remark";
import { joinDetails } from "@/lib/format";

import { boardChoiceSchema } from "../boardChoice";
import { useBoard } from "../hooks/useBoard";

type BoardStandingProps = { lift: LiftSummary };

function OwnRank({ lift: { id, discipline } }: BoardStandingProps): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const row = useBoard(boardChoiceSchema.parse({ discipline })).data?.pages[0]?.own;
  const name = DISCIPLINE_NAMES[discipline];
  const rankedLift =
    row && (row.lifts[0]?.id === id ? "this lift" : formatLoad(row.weightKg, unit));
  return (
    <MediaRow
      leading={<IconDisc icon="bar-chart-2" tone="lime" size={40} />}
      title={row ? `Rank ${row.rank} in the ${name.toLowerCase()}` : `${name} leaderboard`}
      detail={joinDetails("Global", rankedLift && `With ${rankedLift}`)}
      trailing={<Icon name="chevron-right" size={17} tone="label" />}
      onPress={() =>
        navigation.navigate(
          "Tabs",
          { screen: "Leaderboard", params: { discipline } },
          { pop: true },
        )
      }
      className="overflow-hidden rounded-card border border-line bg-card"
    />
  );
}

/** Where one's own verified lift leaves one on the leaderboard, or what keeps it off. */
export function BoardStanding({ lift }: BoardStandingProps): ReactElement | null {
  if (!wearsBadge(lift) || lift.hidden) return null;
  if (lift.visibility === "public") return <OwnRank lift={lift} />;
  return (
    <Remark
      icon="bar-chart-2"
      title="This lift is not ranked yet"
      text="Post it as Public, and it counts for the leaderboard."
    />
  );
}
