import { once } from "node:events";

import { type SocketEvent, socketEventSchema } from "@sidejudge/core";
import { WebSocket } from "ws";

export type TestSocket = {
  /** All that has arrived so far. */
  events: SocketEvent[];
  /** The first event of this type that no earlier call has given. */
  next<Type extends SocketEvent["type"]>(type: Type): Promise<SocketEvent & { type: Type }>;
  /** Resolves to the close code. */
  closed: Promise<number>;
  close(): void;
};

export async function openSocket(url: string, accessToken: string): Promise<TestSocket> {
  const socket = new WebSocket(`${url}/ws?token=${accessToken}`);
  const events: SocketEvent[] = [];
  const given = new Set<SocketEvent>();
  socket.on("message", (data) => events.push(socketEventSchema.parse(JSON.parse(String(data)))));
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  return {
    events,
    closed,
    close: () => socket.close(),
    async next(type) {
      for (;;) {
        const event = events.find((candidate) => candidate.type === type && !given.has(candidate));
        if (event) {
          given.add(event);
          return event as SocketEvent & { type: typeof type };
        }
        await once(socket, "message");
      }
    },
  };
}
