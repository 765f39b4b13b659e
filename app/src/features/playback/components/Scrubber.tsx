import type { RepResult } from "@sidejudge/core";
import { type ReactElement, useRef } from "react";
import { type DimensionValue, type GestureResponderEvent, View } from "react-native";
import { useStore } from "zustand";

import { Text } from "@/components/ui/text";
import { formatClock } from "@/lib/format";

import type { Transport } from "../transport";

/** What a screen reader's swipe or an arrow key moves by, in seconds. */
const NUDGES_S: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

type ScrubberProps = { transport: Transport; durationMs: number; reps: RepResult[] };

/** The timeline, with each rep marked on it. */
export function Scrubber({ transport, durationMs, reps }: ScrubberProps): ReactElement {
  const tMs = useStore(transport.playhead);
  const rail = useRef({ left: 0, width: 1 });

  const along = (ms: number): DimensionValue => `${Math.min(ms / (durationMs || 1), 1) * 100}%`;
  const moveTo = (ms: number): void => transport.stopAt(Math.min(Math.max(ms, 0), durationMs));

  function drag({ nativeEvent }: GestureResponderEvent): void {
    moveTo(((nativeEvent.pageX - rail.current.left) / rail.current.width) * durationMs);
  }

  function nudge(input: string): void {
    const seconds = NUDGES_S[input];
    if (seconds) moveTo(tMs + seconds * 1000);
  }

  const inBrowsers = { onKeyDown: ({ key }: KeyboardEvent) => nudge(key) };

  return (
    <View className="flex-row items-center gap-4 px-4">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(tMs / 1000)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        {...inBrowsers}
        onLayout={({ nativeEvent }) => {
          rail.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          rail.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          drag(event);
        }}
        onResponderMove={drag}
        className="h-11 flex-1 justify-center"
      >
        <View className="pointer-events-none h-1 justify-center rounded-full bg-selected">
          {reps.map(({ repIndex, timing: { startMs, endMs } }) => (
            <View
              key={repIndex}
              className="absolute h-1 rounded-full border-r-2 border-bar bg-dimLime"
              style={{ left: along(startMs), width: along(endMs - startMs) }}
            />
          ))}
          <View
            className="absolute -ml-[7px] size-3.5 rounded-full bg-ink"
            style={{ left: along(tMs) }}
          />
        </View>
      </View>
      <Text variant="detail">{`${formatClock(tMs / 1000)} / ${formatClock(durationMs / 1000)}`}</Text>
    </View>
  );
}
