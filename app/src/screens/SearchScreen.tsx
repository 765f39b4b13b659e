import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function SearchScreen(): ReactElement {
  return <Screen title="Search" />;
}
