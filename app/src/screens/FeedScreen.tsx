import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function FeedScreen(): ReactElement {
  return <Screen kind="tab" title="Feed" />;
}
