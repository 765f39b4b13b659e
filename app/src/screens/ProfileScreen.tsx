import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function ProfileScreen(): ReactElement {
  return <Screen kind="tab" title="Profile" />;
}
