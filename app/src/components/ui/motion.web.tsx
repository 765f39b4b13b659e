// A browser runs CSS animations off the main thread, and need not start Reanimated for them.
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

export function useReducedMotion(): boolean {
  return matchMedia("(prefers-reduced-motion: reduce)").matches;
}

export function FadeIn({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1 motion-safe:animate-fade">{children}</View>;
}

export function Pop({ children }: PropsWithChildren): ReactElement {
  return <View className="motion-safe:animate-pop">{children}</View>;
}

export function Pulse({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1 motion-safe:animate-dim">{children}</View>;
}
