import type { ReactElement } from "react";

import { Screen } from "@/components/common/Screen";

export function EditProfileScreen(): ReactElement {
  return <Screen title="EditProfile" />;
}
