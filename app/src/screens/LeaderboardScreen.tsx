import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";
import { boardChoiceSchema } from "@/features/leaderboard/boardChoice";
import { BoardControls } from "@/features/leaderboard/components/BoardControls";
import { Rankings } from "@/features/leaderboard/components/Rankings";
import { SearchButton } from "@/features/search/components/SearchButton";
import { useRouteFilter } from "@/navigation/useRouteFilter";

export function LeaderboardScreen(): ReactElement {
  const filtering = useRouteFilter(boardChoiceSchema);
  return (
    <Screen kind="tab" title="Leaderboard" scroll={false} action={<SearchButton />}>
      <BoardControls {...filtering} />
      {/* Another filter is another board, which starts at its top. */}
      <Rankings key={JSON.stringify(filtering.filter)} {...filtering} />
    </Screen>
  );
}
