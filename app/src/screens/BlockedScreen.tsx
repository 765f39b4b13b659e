import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function BlockedScreen(): ReactElement {
  return <Screen title="Blocked" />;
}
