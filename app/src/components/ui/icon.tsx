import Feather from "@expo/vector-icons/Feather";
import { memo, type ReactElement } from "react";

import { COLORS, type Tone } from "@/lib/theme";

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** Decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = "muted",
}: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={COLORS[tone]} />;
});
