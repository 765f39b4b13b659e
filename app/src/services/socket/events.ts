import type { SocketEvent } from "@sidejudge/core";

export type EventOfType<T extends SocketEvent["type"]> = Extract<SocketEvent, { type: T }>;

const listeners = new Set<(event: SocketEvent) => void>();

export function announceSocketEvent(event: SocketEvent): void {
  for (const listener of listeners) listener(event);
}

export function watchSocketEvent<T extends SocketEvent["type"]>(
  type: T,
  handler: (event: EventOfType<T>) => void,
): () => void {
  function listener(event: SocketEvent): void {
    if (event.type === type) handler(event as EventOfType<T>);
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}
