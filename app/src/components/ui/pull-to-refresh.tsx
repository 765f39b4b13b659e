import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { COLORS } from "@/lib/theme";

/** For a list's `refreshControl`. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={COLORS.lime}
      colors={[COLORS.lime]}
      progressBackgroundColor={COLORS.raised}
      {...props}
    />
  );
}
