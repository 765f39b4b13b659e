import { DISCIPLINE_NAMES, type Lift, SHARE_CARD, shownLoad, wearsBadge } from "@sidejudge/core";
import type { ReactElement, Ref } from "react";
import { PixelRatio, Text, type TextStyle, View } from "react-native";

import { useUnit } from "@/features/account/hooks/useUnit";
import { formatDots, joinDetails } from "@/lib/format";
import { COLORS, FONTS, type Tone } from "@/lib/theme";

/** The card is measured in the video's pixels, so that its picture is sharp from any screen. */
function px(pixels: number): number {
  return pixels / PixelRatio.get();
}

type LetteringProps = {
  face: keyof typeof FONTS;
  size: number;
  tone: Tone;
  tracking?: number;
  children: string | number;
};

function Lettering({ face, size, tone, tracking = 0, children }: LetteringProps): ReactElement {
  const style: TextStyle = {
    fontFamily: FONTS[face],
    fontSize: px(size),
    lineHeight: px(size * 1.2),
    letterSpacing: px(size * tracking),
    color: COLORS[tone],
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {children}
    </Text>
  );
}

function Caption({ tone, children }: { tone: Tone; children: string }): ReactElement {
  return (
    <Lettering face="figure" size={30} tracking={0.1} tone={tone}>
      {children.toUpperCase()}
    </Lettering>
  );
}

function Tile({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <View
      className="grow flex-row items-center justify-between bg-raised"
      style={{ height: px(92), paddingHorizontal: px(28), borderRadius: px(24) }}
    >
      <Caption tone="muted">{label}</Caption>
      <Lettering face="figure" size={50} tone="ink">
        {value}
      </Lettering>
    </View>
  );
}

type ShareCardProps = { lift: Lift; ref: Ref<View>; onLayout: () => void };

/** The stats card, laid out beyond the screen's edge only to have its picture taken. */
export function ShareCard({ lift, ref, onLayout }: ShareCardProps): ReactElement {
  const unit = useUnit();
  return (
    <View aria-hidden className="pointer-events-none absolute -left-[9999px] top-0">
      <View
        ref={ref}
        testID="share-card"
        collapsable={false}
        onLayout={onLayout}
        className="justify-between bg-card"
        style={{ width: px(SHARE_CARD.width), height: px(SHARE_CARD.height), padding: px(40) }}
      >
        <View className="flex-row items-center justify-between">
          <Caption tone="lime">{joinDetails("New PR", DISCIPLINE_NAMES[lift.discipline])}</Caption>
          <Lettering face="display" size={36} tracking={-0.03} tone="ink">
            Sidejudge
          </Lettering>
        </View>
        <View className="flex-row items-baseline" style={{ gap: px(16) }}>
          <Lettering face="display" size={160} tracking={-0.04} tone="ink">
            {shownLoad(lift.weightKg, unit)}
          </Lettering>
          <Lettering face="title" size={60} tone="muted">{`${unit} × ${lift.reps}`}</Lettering>
        </View>
        <View className="flex-row" style={{ gap: px(16) }}>
          <Tile label="DOTS" value={formatDots(lift.dots)} />
          <Tile label="Form" value={lift.formScore ?? 0} />
          {wearsBadge(lift) && (
            <View
              className="justify-center bg-lime"
              style={{ paddingHorizontal: px(28), borderRadius: px(24) }}
            >
              <Caption tone="onLime">Verified</Caption>
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
