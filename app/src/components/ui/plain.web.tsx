// React Native for Web readies each view and text for touches, measuring and inline styles. These
// need none of that, so they are bare elements with the same default styles.
import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { cn } from "@/lib/cn";

import type { BoxProps } from "./plain.types";

const VIEW = "relative z-0 flex min-h-0 min-w-0 shrink-0 flex-col content-start";
const TEXT = "relative whitespace-pre-wrap break-words text-start";

export function Box({ className, children }: BoxProps): ReactElement {
  return <div className={cn(VIEW, className)}>{children}</div>;
}

export function PlainText(props: TextProps): ReactElement {
  // A browser does not scale type apart from the page.
  const { className, children, allowFontScaling, maxFontSizeMultiplier, ...others } = props;
  const wordsAlone = Object.keys(others).length === 0 && typeof children !== "object";
  if (!wordsAlone) return <Text {...props} />;
  return (
    <span dir="auto" className={cn(TEXT, className)}>
      {children}
    </span>
  );
}
