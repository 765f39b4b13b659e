import * as Progress from "@rn-primitives/progress";
import type { ReactElement } from "react";
import { View } from "react-native";

import { cn } from "@/lib/cn";
import { COLORS, type Tone } from "@/lib/theme";

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  className?: string;
};

export function ProgressBar({
  label,
  value,
  tone = "lime",
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      className={cn("h-1.5 w-full overflow-hidden rounded-full bg-selected", className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: COLORS[tone] }}
      />
    </Progress.Root>
  );
}
