import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function ModerationScreen(): ReactElement {
  return <Screen title="Moderation" />;
}
