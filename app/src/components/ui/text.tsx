import { cva, type VariantProps } from "class-variance-authority";
import { memo, type ReactElement } from "react";
import type { TextProps as NativeTextProps } from "react-native";

import { cn } from "@/lib/cn";
import type { Tone } from "@/lib/theme";

import { PlainText } from "./plain";

const typeScale = cva("", {
  variants: {
    variant: {
      headline: "font-display text-[42px] leading-[1.1] tracking-[-1.68px] text-ink",
      title: "font-display text-[26px] leading-[1.2] tracking-[-0.78px] text-ink",
      panel: "font-title text-[17px] leading-[1.3] tracking-[-0.34px] text-ink",
      row: "font-strong text-[15px] leading-[1.35] tracking-[-0.2px] text-ink",
      body: "font-text text-[14px] leading-[1.5] text-body",
      number: "font-figure text-[17px] leading-[1.25] text-ink",
      detail: "font-mono text-[11px] uppercase leading-[1.45] tracking-[0.66px] text-muted",
      label: "font-figure text-[11px] uppercase leading-[1.45] tracking-[1.76px] text-label",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = NativeTextProps & VariantProps<typeof typeScale> & { tone?: Tone };

/** Large type already reads well, and at full scale it would push everything else off screen. */
const LARGE_TYPE_SCALE = 1.4;

/** Memoised, since a list reuses a row for the next item, and many of its words stay. */
export const Text = memo(function Text({
  variant,
  tone,
  className,
  ...props
}: TextProps): ReactElement {
  const large = variant === "headline" || variant === "title" || variant === "number";
  return (
    <PlainText
      className={cn(typeScale({ variant }), className, tone && `text-${tone}`)}
      maxFontSizeMultiplier={large ? LARGE_TYPE_SCALE : undefined}
      {...props}
    />
  );
});
