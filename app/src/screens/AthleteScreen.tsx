import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function AthleteScreen(): ReactElement {
  return <Screen title="Athlete" />;
}
