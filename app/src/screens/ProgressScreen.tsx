import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function ProgressScreen(): ReactElement {
  return <Screen title="Progress" />;
}
