import { type ReactElement, type TouchEvent, useRef, useState } from "react";
import { type RefreshControlProps, View } from "react-native";

import { Icon } from "./icon";
import { Spinner } from "./spinner";

const FULL_PULL_PX = 110;
const DISC_TRAVEL_PX = 52;

/** React Native's control does nothing in a browser. The list hands itself in as the child. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);
  const shown = refreshing ? 1 : pull;

  function start({ currentTarget, touches }: TouchEvent): void {
    const atTop = currentTarget.firstElementChild!.scrollTop <= 0;
    startY.current = atTop && touches.length === 1 ? touches[0]!.clientY : undefined;
  }

  /** From 0 to 1, where letting go refreshes. */
  function pullOf({ changedTouches }: TouchEvent): number {
    if (startY.current === undefined) return 0;
    return Math.max(0, Math.min(1, (changedTouches[0]!.clientY - startY.current) / FULL_PULL_PX));
  }

  function release(event: TouchEvent): void {
    if (pullOf(event) === 1) onRefresh?.();
    setPull(0);
  }

  return (
    <div
      className="relative flex min-h-0 flex-auto flex-col overflow-hidden *:overscroll-y-contain"
      onTouchStart={start}
      onTouchMove={(event) => setPull(pullOf(event))}
      onTouchEnd={release}
      onTouchCancel={() => setPull(0)}
    >
      {children}
      {shown > 0 && (
        <View
          className="pointer-events-none absolute -top-10 size-10 items-center justify-center self-center rounded-full border border-firm bg-raised"
          style={{ transform: [{ translateY: shown * DISC_TRAVEL_PX }] }}
        >
          {refreshing ? (
            <Spinner label="Refreshing" />
          ) : (
            <Icon name="rotate-cw" size={18} tone={pull === 1 ? "lime" : "label"} />
          )}
        </View>
      )}
    </div>
  );
}
