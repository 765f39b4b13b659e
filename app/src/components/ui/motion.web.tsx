// A browser runs CSS animations off the main thread, and need not start Reanimated for them.
import type { PropsWithChildren, ReactElement } from "react";

import { Box } from "./plain";

export function useReducedMotion(): boolean {
  return matchMedia("(prefers-reduced-motion: reduce)").matches;
}

export function FadeIn({ children }: PropsWithChildren): ReactElement {
  return <Box className="flex-1 motion-safe:animate-fade">{children}</Box>;
}

export function Pop({ children }: PropsWithChildren): ReactElement {
  return <Box className="motion-safe:animate-pop">{children}</Box>;
}

export function Pulse({ children }: PropsWithChildren): ReactElement {
  return <Box className="flex-1 motion-safe:animate-dim">{children}</Box>;
}
