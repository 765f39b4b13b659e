import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function LeaderboardScreen(): ReactElement {
  return <Screen kind="tab" title="Leaderboard" />;
}
