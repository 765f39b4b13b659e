import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { cn } from "@/lib/cn";

type CoverProps = { children: ReactNode };

function UnseenWhileCovered({ children }: CoverProps): ReactElement {
  return <View className={cn("flex-1", !useIsFocused() && "invisible")}>{children}</View>;
}

/**
 * Props for the stack's group. In a browser the stack takes a screen out of the layout unless the
 * one over it is transparent. A list there would measure nothing, read every page and lose its place.
 */
export const COVERED_SCREENS = {
  screenOptions: { presentation: "transparentModal" },
  screenLayout: ({ children }: CoverProps): ReactElement => (
    <UnseenWhileCovered>{children}</UnseenWhileCovered>
  ),
} as const;
