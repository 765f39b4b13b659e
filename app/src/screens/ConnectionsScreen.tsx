import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function ConnectionsScreen(): ReactElement {
  return <Screen title="Connections" />;
}
