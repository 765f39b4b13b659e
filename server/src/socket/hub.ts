import type { WebSocket } from "ws";

import type { Context } from "../context";
import { listSessionIds } from "../features/auth/repository";
import type { Broadcast } from "../services/events";

export const CLOSE = { signedOut: 4401, tooMany: 4429, reconnect: 1012 };
export const SOCKETS_PER_USER = 16;

/** A reader this far behind has stalled. */
const MAX_UNSENT_BYTES = 1024 * 1024;

type Member = { socket: WebSocket; sessionId: string };

/** This process's sockets, by user. */
export type Hub = {
  join(userId: string, member: Member): void;
  deliver(message: Broadcast): void;
};

export function createHub({ db, log }: Context): Hub {
  const byUser = new Map<string, Set<Member>>();

  async function dropSignedOut(userId: string): Promise<void> {
    const members = [...(byUser.get(userId) ?? [])];
    if (members.length === 0) return;
    try {
      const standing = await listSessionIds(db, userId);
      for (const { socket, sessionId } of members) {
        if (!standing.includes(sessionId)) socket.close(CLOSE.signedOut);
      }
    } catch (err) {
      log.warn({ err }, "Could not check a socket's sign-in");
      for (const { socket } of members) socket.close(CLOSE.reconnect);
    }
  }

  return {
    join(userId, member) {
      const members = byUser.get(userId) ?? new Set();
      if (members.size >= SOCKETS_PER_USER) return member.socket.close(CLOSE.tooMany);
      byUser.set(userId, members.add(member));
      member.socket.on("close", () => {
        members.delete(member);
        if (members.size === 0) byUser.delete(userId);
      });
      // The sign-in may have ended during the handshake, before this socket could hear of it.
      void dropSignedOut(userId);
    },
    deliver(message) {
      if ("signInsEnded" in message) return void dropSignedOut(message.userId);
      for (const { socket } of byUser.get(message.userId) ?? []) {
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else socket.send(JSON.stringify(message.event));
      }
    },
  };
}
