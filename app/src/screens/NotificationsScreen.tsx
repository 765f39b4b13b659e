import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function NotificationsScreen(): ReactElement {
  return <Screen kind="tab" title="Notifications" />;
}
