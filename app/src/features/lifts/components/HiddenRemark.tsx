import type { ReactElement } from "react";

import { Remark } from "@/features/analysis/components/Remark";

export function HiddenRemark({ own }: { own: boolean }): ReactElement {
  return (
    <Remark
      icon="eye-off"
      tone="red"
      title="This lift is hidden"
      text={`Reports or a moderator took it off the feed and the leaderboard. Only ${own ? "you" : "its owner"} and moderators see it.`}
    />
  );
}
