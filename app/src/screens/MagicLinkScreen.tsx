import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function MagicLinkScreen(): ReactElement {
  return <Screen title="MagicLink" />;
}
