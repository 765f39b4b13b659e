import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function PasswordScreen(): ReactElement {
  return <Screen title="Password" />;
}
