import type { ReactElement } from "react";

import { EmptyView } from "@/components/common/EmptyView";
import { Screen } from "@/components/common/Screen";
import { useAccount } from "@/features/account/hooks/useAccount";
import { CaseQueue } from "@/features/moderation/components/CaseQueue";

export function ModerationScreen(): ReactElement {
  const { isModerator } = useAccount();
  return (
    <Screen title="Moderation Queue" scroll={false}>
      {isModerator ? (
        <CaseQueue />
      ) : (
        <EmptyView icon="shield" message="Only moderators can review reports." />
      )}
    </Screen>
  );
}
