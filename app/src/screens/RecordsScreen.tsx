import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function RecordsScreen(): ReactElement {
  return <Screen title="Records" />;
}
