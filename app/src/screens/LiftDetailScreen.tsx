import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function LiftDetailScreen(): ReactElement {
  return <Screen title="LiftDetail" />;
}
