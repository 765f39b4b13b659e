import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";
import { IconButton } from "@/components/ui/icon-button";
import { boardChoiceSchema } from "@/features/leaderboard/boardChoice";
import { BoardControls } from "@/features/leaderboard/components/BoardControls";
import { Rankings } from "@/features/leaderboard/components/Rankings";
import type { TabProps } from "@/navigation/routes";
import { useRouteFilter } from "@/navigation/useRouteFilter";

export function LeaderboardScreen({ navigation }: TabProps<"Leaderboard">): ReactElement {
  const filtering = useRouteFilter(boardChoiceSchema);
  return (
    <Screen
      kind="tab"
      title="Leaderboard"
      scroll={false}
      action={
        <IconButton icon="search" label="Search" onPress={() => navigation.navigate("Search")} />
      }
    >
      <BoardControls {...filtering} />
      {/* Another filter is another board, which starts at its top. */}
      <Rankings key={JSON.stringify(filtering.filter)} {...filtering} />
    </Screen>
  );
}
