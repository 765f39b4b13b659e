import type { ReactElement } from "react";
import { View } from "react-native";

import { cn } from "@/lib/cn";

import { Pulse } from "./motion";
import { Box } from "./plain";

/** A pulsing block in the shape of what is loading. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return (
    <View aria-hidden className={cn("overflow-hidden rounded-inner", className)}>
      <Pulse>
        <Box className="flex-1 bg-selected" />
      </Pulse>
    </View>
  );
}
