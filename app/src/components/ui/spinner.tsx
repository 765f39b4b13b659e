import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { COLORS, type Tone } from "@/lib/theme";

type SpinnerProps = { label?: string; tone?: Tone };

export function Spinner({ label = "Loading", tone = "lime" }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label={label} color={COLORS[tone]} />;
}
