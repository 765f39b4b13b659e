import type { SocketEvent } from "@sidejudge/core";
import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

import { renewSession } from "@/services/api";
import { SERVER_ORIGIN } from "@/services/api/address";
import { useOnline } from "@/services/device/connectivity";
import { watchForeground } from "@/services/device/foreground";
import { sessionKeeper } from "@/services/session/store";

import { keepSocketOpen } from "./connection";
import { announceSocketEvent, type EventOfType, watchSocketEvent } from "./events";

/** While this is false, events are being missed, so whoever waits for one should poll. */
export const useSocketConnected = create<boolean>(() => false);

function openSocket(): () => void {
  return keepSocketOpen({
    origin: SERVER_ORIGIN,
    readSession: sessionKeeper.read,
    renewSession,
    onEvent: announceSocketEvent,
    onConnected: (connected) => useSocketConnected.setState(connected),
  });
}

/** Holds the signed-in account's socket. Mount it once. */
export function useSocketConnection(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    let close = openSocket();
    // A socket that died while the app slept can still look open.
    const unwatch = watchForeground(() => {
      close();
      close = openSocket();
    });
    return () => {
      unwatch();
      close();
    };
  }, [online]);
}

export function useSocketEvent<T extends SocketEvent["type"]>(
  type: T,
  handler: (event: EventOfType<T>) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => watchSocketEvent(type, (event) => onEvent(event)), [type]);
}

/** For catching up with the events that were missed. */
export function useSocketOpening(handler: () => void): void {
  const connected = useSocketConnected();
  const onOpen = useEffectEvent(handler);
  useEffect(() => {
    if (connected) onOpen();
  }, [connected]);
}
