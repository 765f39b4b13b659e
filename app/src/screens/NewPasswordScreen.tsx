import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function NewPasswordScreen(): ReactElement {
  return <Screen title="NewPassword" />;
}
