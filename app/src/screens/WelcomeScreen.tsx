import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome" />;
}
