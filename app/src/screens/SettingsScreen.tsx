import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
